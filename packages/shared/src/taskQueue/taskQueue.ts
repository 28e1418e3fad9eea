export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in order. A rejection affects only its task. */
export function createTaskQueue(): TaskQueue {
  let queueTail: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  };
}
