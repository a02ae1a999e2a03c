const lastTasks = new Map<string, Promise<unknown>>();

/** Runs `task` once every earlier task with the same `queueName` has settled. */
export function runSerially<Result>(queueName: string, task: () => Promise<Result>): Promise<Result> {
  const previousTask = lastTasks.get(queueName) ?? Promise.resolve();
  const result = previousTask.then(task, task);
  lastTasks.set(queueName, result);
  return result;
}
