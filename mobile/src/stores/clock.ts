import { useConnectionStore } from './connectionStore';
import { updateDevice, useDeviceStore } from './deviceStore';

/** A smaller change of the offset is network jitter, and is not worth a write to storage. */
const OFFSET_TOLERANCE_MS = 500;

/** The server's time in epoch milliseconds, however wrong the phone's clock is. */
export function getServerTime(): number {
  const estimate = Date.now() + useDeviceStore.getState().clockOffsetMs;
  return Math.max(estimate, useConnectionStore.getState().lastServerTime);
}

export function recordServerTime(serverTime: number): void {
  const clockOffsetMs = serverTime - Date.now();
  if (Math.abs(clockOffsetMs - useDeviceStore.getState().clockOffsetMs) > OFFSET_TOLERANCE_MS) {
    updateDevice({ clockOffsetMs });
  }
  useConnectionStore.setState({ isOnline: true, lastServerTime: serverTime });
}
