import * as finder from "@toposcope/shared/finder";

/** Babel copies the values that a worklet uses into `__closure` when it defines the function. */
interface Worklet {
  __closure: Record<string, unknown>;
}

function isWorklet(value: unknown): value is Worklet {
  return typeof value === "function" && "__closure" in value;
}

/** Lists the ordinary functions, and the values defined too late, that a worklet reaches. */
function listInvalidCaptures(worklet: Worklet): string[] {
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (isWorklet(value)) return listInvalidCaptures(value);
    return value === undefined || typeof value === "function" ? [name] : [];
  });
}

// A browser and Jest run worklets on the JavaScript thread, where neither mistake throws.
it("gives the Finder's worklets only values that the UI thread can use", () => {
  const worklets = Object.values<unknown>(finder).filter(isWorklet);

  expect(worklets).toContain(finder.layOutLabels);
  expect(worklets.flatMap(listInvalidCaptures)).toEqual([]);
});
