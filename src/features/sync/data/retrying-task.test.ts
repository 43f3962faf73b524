import { getBackoffDelayMs } from "../domain/backoff";
import { createRetryingTask } from "./retrying-task";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startFailingTask() {
  const controller = new AbortController();
  const runTask = jest.fn().mockRejectedValueOnce(new Error("offline"));
  const task = createRetryingTask(runTask, controller.signal);
  task.requestRun();
  await jest.advanceTimersByTimeAsync(0);
  return { controller, runTask, task };
}

test("the backoff delay doubles up to 30 s", () => {
  const delays = [1, 2, 3, 6, 2000].map((failureCount) => getBackoffDelayMs(failureCount, 1));

  expect(delays).toEqual([1000, 2000, 4000, 30_000, 30_000]);
});

test("requests during a run cause one more run", async () => {
  const runTask = jest.fn().mockResolvedValue(undefined);
  const task = createRetryingTask(runTask, new AbortController().signal);

  task.requestRun();
  task.requestRun();
  task.requestRun();
  await jest.runAllTimersAsync();

  expect(runTask).toHaveBeenCalledTimes(2);
});

test("a request after a failure waits for the retry", async () => {
  const { runTask, task } = await startFailingTask();

  task.requestRun();
  expect(runTask).toHaveBeenCalledTimes(1);

  await jest.runAllTimersAsync();
  expect(runTask).toHaveBeenCalledTimes(2);
});

test("forceRun skips the backoff delay", async () => {
  const { runTask, task } = await startFailingTask();

  task.forceRun();

  expect(runTask).toHaveBeenCalledTimes(2);
});

test("an abort cancels the retry", async () => {
  const { controller, runTask } = await startFailingTask();

  controller.abort();
  await jest.runAllTimersAsync();

  expect(runTask).toHaveBeenCalledTimes(1);
});
