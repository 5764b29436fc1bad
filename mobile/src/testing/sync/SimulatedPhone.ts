import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, type AppStateStatus } from 'react-native';
import { io, type Socket } from 'socket.io-client';

import type { CleanStatus } from '../../api/types';
import type { BedView } from '../../domain/boardView';
import type { PendingWrite } from '../../domain/pendingWrite';
import { getBoardView } from '../../stores/boardViewStore';
import { useNoticeStore, type Notice } from '../../stores/noticeStore';
import { signInHousekeeper, signInManager } from '../../stores/sessionActions';
import { waitForStorage } from '../../stores/storage';
import { useWriteQueueStore } from '../../stores/writeQueueStore';
import { startSync } from '../../sync/startSync';
import { createTestServices } from '../services';
import { resetStores } from '../stores';
import type { SocketOptions } from './FakeSocket';
import { ModelServer } from './ModelServer';

const START_TIME = Date.parse('2027-01-10T09:00:00Z');
export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** Long enough for a few requests in a row, and shorter than the shortest backoff. */
const SETTLE_MS = 400;

export function advanceTime(ms = SETTLE_MS): Promise<void> {
  return jest.advanceTimersByTimeAsync(ms);
}

/**
 * The app's real stores and sync layer on fake timers, talking to a `ModelServer`.
 * The test file must call `jest.mock('socket.io-client')`.
 */
export class SimulatedPhone {
  readonly server = new ModelServer();
  private onNetworkChange: (() => void) | null = null;
  private onAppStateChange: ((state: AppStateStatus) => void) | null = null;
  private stopSync: (() => void) | null = null;
  readonly services = createTestServices({
    network: {
      subscribe: (onChange) => {
        this.onNetworkChange = onChange;
        return () => (this.onNetworkChange = null);
      },
    },
  });

  /** A newly installed app, signed in as `username`, or as the manager if that is null. */
  static async install(username: string | null = 'maria.k'): Promise<SimulatedPhone> {
    jest.useFakeTimers({ now: START_TIME });
    await AsyncStorage.clear();
    const phone = new SimulatedPhone();
    await phone.start();
    await phone.signIn(username);
    return phone;
  }

  async start(): Promise<void> {
    jest.mocked(io).mockImplementation((_url, options) => {
      return this.server.createSocket(options as SocketOptions) as unknown as Socket;
    });
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
      this.onAppStateChange = listener;
      return { remove: () => (this.onAppStateChange = null) };
    });
    AppState.currentState = 'active';
    this.stopSync = startSync(this.services);
    await advanceTime();
  }

  /** Ends the process at once: storage operations that have not run yet are lost. */
  async kill(): Promise<void> {
    this.stopSync?.();
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    resetStores();
    await advanceTime(0);
    await waitForStorage();
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(entries.map(([key, value]) => [key, value ?? '']));
    resetStores();
  }

  async restart(): Promise<void> {
    await this.kill();
    await this.start();
  }

  async uninstall(): Promise<void> {
    await this.kill();
    jest.clearAllTimers();
  }

  async signIn(username: string | null): Promise<void> {
    const password = 'correct horse';
    const signedIn = username
      ? signInHousekeeper({ code: 'K7M2QX', username, password })
      : signInManager({ email: 'elena@example.com', password });
    await Promise.all([signedIn, advanceTime()]);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.server.setReachable(isOnline);
    this.onNetworkChange?.();
    await advanceTime();
  }

  async setAppState(state: AppStateStatus): Promise<void> {
    AppState.currentState = state;
    this.onAppStateChange?.(state);
    await advanceTime();
  }

  /** Moves both clocks without running a timer, as while the app is suspended. */
  skipTime(ms: number): void {
    jest.setSystemTime(Date.now() + ms);
  }

  /** Changes the phone's clock only. */
  shiftClock(ms: number): void {
    this.skipTime(ms);
    this.server.clockOffsetMs -= ms;
  }

  getBeds(): BedView[] {
    return getBoardView()?.rooms.flatMap((room) => room.beds) ?? [];
  }

  getBed(bedId: string): BedView | undefined {
    return this.getBeds().find((bed) => bed.id === bedId);
  }

  getCleanStatuses(): CleanStatus[] {
    return this.getBeds().map((bed) => bed.cleanStatus);
  }

  getWrites(): PendingWrite[] {
    return useWriteQueueStore.getState().writes;
  }

  getNotices(): Notice[] {
    return useNoticeStore.getState().notices;
  }
}
