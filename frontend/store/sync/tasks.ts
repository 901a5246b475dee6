/**
 * Runs one `task` at a time. Calls made during a run share the next run, so each caller gets the result of a
 * run that started after its call. `task` must not reject.
 */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let currentRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<Result> | null = null;
  return () => {
    nextRun ??= currentRun.then(() => {
      nextRun = null;
      return task();
    });
    currentRun = nextRun;
    return nextRun;
  };
}

export type KeyedMutex = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Runs the tasks of one key in call order, and those of different keys concurrently. */
export function createKeyedMutex(): KeyedMutex {
  const lastTasks = new Map<string, Promise<unknown>>();
  return (key, task) => {
    const result = (lastTasks.get(key) ?? Promise.resolve()).then(task);
    lastTasks.set(
      key,
      Promise.allSettled([result]).then(() => undefined),
    );
    return result;
  };
}
