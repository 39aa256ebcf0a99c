import { createBackgroundTask } from '../background-task';

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
});

function createTimedTask(finishRun: () => Promise<void>) {
  const startTimes: number[] = [];
  const task = createBackgroundTask(() => {
    startTimes.push(Date.now());
    return finishRun();
  });
  return { task, startTimes };
}

const failRun = () => Promise.reject(new Error('Offline'));

it('follows a run with one more, however many calls came during it', async () => {
  const { task, startTimes } = createTimedTask(
    () => new Promise((resolve) => setTimeout(resolve, 100)),
  );
  void task.runNow();
  await jest.advanceTimersByTimeAsync(10);

  await Promise.all([task.runNow(), task.runNow(), jest.advanceTimersByTimeAsync(1000)]);

  expect(startTimes).toEqual([0, 100]);
});

it('runs once for a burst of scheduleDebouncedRun calls', async () => {
  const { task, startTimes } = createTimedTask(() => Promise.resolve());

  task.scheduleDebouncedRun();
  task.scheduleDebouncedRun();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(startTimes).toEqual([1500]);
});

it('doubles the delay between retries', async () => {
  const { task, startTimes } = createTimedTask(failRun);

  await task.runNow();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(startTimes).toEqual([0, 2000, 6000, 14_000]);
});

it('does not retry after it is stopped', async () => {
  const { task, startTimes } = createTimedTask(failRun);
  await task.runNow();

  task.stop();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(startTimes).toEqual([0]);
});
