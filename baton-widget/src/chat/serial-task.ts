/** Returns a function that schedules `task` after all of its earlier runs. `task` must not reject. */
export function createSerialTask(task: () => Promise<void>): () => void {
  let lastRun = Promise.resolve();
  return () => {
    lastRun = lastRun.then(task);
  };
}
