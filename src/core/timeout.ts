import { TimeoutError } from "./errors";

/**
 * Runs `task` with a signal that aborts after `timeoutMs`, or when `parentSignal` does. A rejection
 * after the timeout becomes a `TimeoutError`.
 */
export async function runWithTimeout<Result>(
  { timeoutMs, parentSignal }: { timeoutMs: number; parentSignal?: AbortSignal },
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTask = (): void => controller.abort();
  const timer = setTimeout(abortTask, timeoutMs);
  parentSignal?.addEventListener("abort", abortTask);
  if (parentSignal?.aborted) {
    abortTask();
  }
  try {
    return await task(controller.signal);
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !parentSignal?.aborted;
    throw hasTimedOut
      ? new TimeoutError(`Timed out after ${timeoutMs} ms`, { cause: error })
      : error;
  } finally {
    clearTimeout(timer);
    parentSignal?.removeEventListener("abort", abortTask);
  }
}
