import { getBackoffDelay } from './backoff';

export type StepResult = 'done' | 'failed' | 'idle';

export interface SerialWorker {
  /** Looks for work, unless a step is running or a retry is scheduled. */
  wake(): void;
  /** Like `wake`, but also skips the backoff. */
  retryNow(): void;
}

/** Runs `runStep` serially until it is idle, with backoff after a failure, until `signal` aborts. */
export function createSerialWorker(
  runStep: (signal: AbortSignal) => Promise<StepResult>,
  signal: AbortSignal,
): SerialWorker {
  let isRunning = false;
  let isWakeRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  async function run(): Promise<void> {
    isRunning = true;
    isWakeRequested = false;
    const result = await runStep(signal);
    isRunning = false;
    if (signal.aborted) return;
    if (result === 'failed') {
      failureCount += 1;
      retryTimer = setTimeout(() => {
        cancelRetry();
        wake();
      }, getBackoffDelay(failureCount));
      return;
    }
    failureCount = 0;
    if (result === 'done' || isWakeRequested) wake();
  }

  function wake(): void {
    isWakeRequested = true;
    if (!isRunning && retryTimer === undefined && !signal.aborted) void run();
  }

  function retryNow(): void {
    failureCount = 0;
    cancelRetry();
    wake();
  }

  signal.addEventListener('abort', cancelRetry);
  return { wake, retryNow };
}
