/**
 * Returns a function that delays each load's result until no other load is running, for at most
 * `maxDelayMs`.
 */
export function createBatcher(maxDelayMs: number) {
  let runningCount = 0;
  let resolvers: (() => void)[] = [];
  let timerId: ReturnType<typeof setTimeout> | undefined;

  function releaseBatch(): void {
    clearTimeout(timerId);
    timerId = undefined;
    resolvers.forEach((resolve) => resolve());
    resolvers = [];
  }

  function waitForBatch(): Promise<void> {
    return new Promise((resolve) => {
      resolvers.push(resolve);
      if (--runningCount === 0) releaseBatch();
      else timerId ??= setTimeout(releaseBatch, maxDelayMs);
    });
  }

  return <Result>(load: Promise<Result>): Promise<Result> => {
    runningCount++;
    return load.finally(waitForBatch);
  };
}
