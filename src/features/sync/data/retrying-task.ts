import { getBackoffDelayMs } from "../domain/backoff";

export interface RetryingTask {
  /** Runs the task soon. During a backoff delay, the scheduled retry serves the request. */
  requestRun(): void;
  /** Runs the task without waiting for a backoff delay. */
  forceRun(): void;
}

/**
 * Runs `task` one at a time until `signal` aborts. Requests during a run cause one more run, and a
 * rejection causes a retry with backoff.
 */
export function createRetryingTask(task: () => Promise<void>, signal: AbortSignal): RetryingTask {
  let isRunning = false;
  let isRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | null = null;

  function cancelRetry(): void {
    if (retryTimer !== null) {
      clearTimeout(retryTimer);
      retryTimer = null;
    }
  }

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    try {
      while (isRequested && !signal.aborted) {
        isRequested = false;
        await task();
        failureCount = 0;
      }
    } catch {
      failureCount += 1;
      if (!signal.aborted) {
        retryTimer = setTimeout(retryNow, getBackoffDelayMs(failureCount));
      }
    }
    isRunning = false;
  }

  function requestRun(): void {
    isRequested = true;
    if (!isRunning && retryTimer === null) {
      void runWhileRequested();
    }
  }

  function retryNow(): void {
    cancelRetry();
    requestRun();
  }

  signal.addEventListener("abort", cancelRetry);
  return {
    requestRun,
    forceRun() {
      failureCount = 0;
      retryNow();
    },
  };
}
