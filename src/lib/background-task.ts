import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

const DEBOUNCE_MS = 1500;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface TaskStatus {
  isRunning: boolean;
  /** From 0 to 1, as the current run reports it. */
  progress: number;
  /** Why the last finished run failed, or null if it succeeded. */
  error: Error | null;
}

export interface BackgroundTask {
  statusStore: StoreApi<TaskStatus>;
  /** Resolves, even on failure, after a run that started no earlier than this call. */
  runNow: () => Promise<void>;
  /** Runs after a short delay, once for a burst of calls. */
  scheduleDebouncedRun: () => void;
  stop: () => void;
}

/** Wraps `run` so that one run happens at a time and a failed run is retried with backoff. */
export function createBackgroundTask(
  run: (reportProgress: (progress: number) => void) => Promise<void>,
): BackgroundTask {
  const statusStore = createStore<TaskStatus>(() => ({
    isRunning: false,
    progress: 0,
    error: null,
  }));
  const mutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isStopped = false;

  function scheduleRun(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(runNow, delayMs);
  }

  async function executeRun(): Promise<void> {
    queuedRun = null;
    if (isStopped) return;

    clearTimeout(timer);
    statusStore.setState({ isRunning: true, progress: 0 });
    try {
      await run((progress) => statusStore.setState({ progress }));
      statusStore.setState({ isRunning: false, error: null });
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch (error) {
      statusStore.setState({
        isRunning: false,
        error: error instanceof Error ? error : new Error(String(error)),
      });
      scheduleRun(retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  function runNow(): Promise<void> {
    queuedRun ??= mutex.runExclusive(executeRun);
    return queuedRun;
  }

  return {
    statusStore,
    runNow,
    scheduleDebouncedRun: () => scheduleRun(DEBOUNCE_MS),
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
