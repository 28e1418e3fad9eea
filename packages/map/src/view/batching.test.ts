import { createBatcher } from "./batching";

jest.useFakeTimers();

function startLoads(slowLoadDurationMs: number) {
  const batchLoad = createBatcher(1000);
  const onFastResult = jest.fn();
  void batchLoad(Promise.resolve()).then(onFastResult);
  void batchLoad(new Promise((resolve) => setTimeout(resolve, slowLoadDurationMs)));
  return onFastResult;
}

describe("createBatcher", () => {
  it.each([
    ["holds a result while another load runs", 500, 499, 0],
    ["releases it when the other load ends", 500, 500, 1],
    ["releases it after maxDelayMs", 5000, 1000, 1],
  ])("%s", async (_title, slowLoadDurationMs, elapsedMs, expectedCallCount) => {
    const onFastResult = startLoads(slowLoadDurationMs);

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(onFastResult).toHaveBeenCalledTimes(expectedCallCount);
  });
});
