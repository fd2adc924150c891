type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Returns a function that runs tasks one at a time, in order. A failure affects its task only. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<void> = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
