const FIRST_DELAY_MS = 1_000;
export const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff with jitter, for one recurring task. */
export interface RetryTimer {
  /** Schedules the task, unless it is scheduled already. */
  schedule(): void;
  /** Cancels the scheduled run and keeps the delay. */
  cancel(): void;
  /** Returns to the first delay. */
  reset(): void;
}

export function createRetryTimer(task: () => void): RetryTimer {
  let delayMs = FIRST_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  return {
    schedule() {
      if (timer !== undefined) return;
      timer = setTimeout(
        () => {
          timer = undefined;
          task();
        },
        delayMs * (0.75 + Math.random() / 4),
      );
      delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS);
    },
    cancel,
    reset() {
      delayMs = FIRST_DELAY_MS;
    },
  };
}
