import { create } from 'zustand';

interface ConnectionState {
  /** Whether the API answered the most recent request. */
  isOnline: boolean;
  /** The time of the most recent response, in epoch milliseconds. */
  lastServerTime: number;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isOnline: true,
  lastServerTime: 0,
}));
