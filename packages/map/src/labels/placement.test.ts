import type { Label } from "./label";
import { placeLabels, type PlacementOptions } from "./placement";
import type { Scene } from "./scene";

/** Takes anchors as screen positions. */
const FLAT_SCENE: Scene = {
  projectPoint: (point) => ({ ...point, relativeDepth: 1 }),
  isBehindTerrain: () => false,
};

const OPTIONS: PlacementOptions = {
  scene: FLAT_SCENE,
  frame: { x: 0, y: 0, width: 400, height: 800 },
  coveredRects: [],
  markerPoints: [],
  measureLabel: () => ({ width: 100, height: 40, anchorY: 40, symbolHeight: 12 }),
  visibleKeys: new Set(),
};

function buildPeak(key: string, x: number, priority: number, fields?: Partial<Label>): Label {
  return {
    key,
    style: "peak",
    text: key,
    anchor: { x, y: 400 },
    priority,
    summitCount: 1,
    ...fields,
  };
}

function listPlacedKeys(labels: Label[], options?: Partial<PlacementOptions>): string[] {
  return placeLabels(labels, { ...OPTIONS, ...options }).map(({ label }) => label.key);
}

describe("placeLabels", () => {
  it("keeps the higher priority of two overlapping labels", () => {
    expect(listPlacedKeys([buildPeak("minor", 180, 1), buildPeak("main", 200, 2)])).toEqual([
      "main",
    ]);
  });

  it("omits a label that the screen edge would clip", () => {
    expect(listPlacedKeys([buildPeak("main", 351, 2)])).toEqual([]);
  });

  it("omits a label under a control", () => {
    const coveredRects = [{ x: 240, y: 350, width: 48, height: 48 }];

    expect(listPlacedKeys([buildPeak("main", 200, 2)], { coveredRects })).toEqual([]);
  });

  it("omits a label whose text cannot move clear of a marker", () => {
    const markerPoints = [{ x: 260, y: 365 }];

    expect(listPlacedKeys([buildPeak("main", 200, 2)], { markerPoints })).toEqual([]);
  });

  it("keeps the selected label under a marker", () => {
    const labels = [buildPeak("main", 200, 2, { isSelected: true })];

    expect(listPlacedKeys(labels, { markerPoints: [{ x: 260, y: 365 }] })).toEqual(["main"]);
  });

  it("lifts a summit's text above the marker on its symbol", () => {
    const options = { ...OPTIONS, markerPoints: [{ x: 201, y: 400 }] };

    expect(placeLabels([buildPeak("main", 200, 2)], options)[0]?.textOffsetY).toBe(-3);
  });

  it.each([
    [402, -20],
    [398, 20],
  ])("moves a town's name off a marker at y = %d by %d", (y, expectedOffsetY) => {
    const labels = [buildPeak("town", 200, 2, { style: "town" })];
    const measureLabel = () => ({ width: 100, height: 14, anchorY: 7, symbolHeight: 0 });
    const options = { ...OPTIONS, measureLabel, markerPoints: [{ x: 210, y }] };

    expect(placeLabels(labels, options)[0]?.textOffsetY).toBe(expectedOffsetY);
  });

  it("gives the space of a label behind a ridge to the next one", () => {
    const scene: Scene = { ...FLAT_SCENE, isBehindTerrain: ({ x }) => x === 200 };
    const labels = [buildPeak("main", 200, 2), buildPeak("minor", 180, 1)];

    expect(listPlacedKeys(labels, { scene })).toEqual(["minor"]);
  });

  it("keeps the selected label behind a ridge", () => {
    const scene = { ...FLAT_SCENE, isBehindTerrain: () => true };

    expect(listPlacedKeys([buildPeak("main", 200, 2, { isSelected: true })], { scene })).toEqual([
      "main",
    ]);
  });

  it.each([
    [[], ["main"]],
    [["minor"], ["main", "minor"]],
  ])("with visibleKeys %j places %j of two labels 10 points apart", (visibleKeys, expected) => {
    const labels = [buildPeak("main", 100, 2), buildPeak("minor", 210, 1)];

    expect(listPlacedKeys(labels, { visibleKeys: new Set(visibleKeys) })).toEqual(expected);
  });

  it("adds the summits of a displaced cluster to the dominant summit's count", () => {
    const labels = [
      buildPeak("main", 200, 2, { summitCount: 3 }),
      buildPeak("minor", 180, 1, { summitCount: 5 }),
    ];

    expect(placeLabels(labels, OPTIONS)[0]?.hiddenSummitCount).toBe(7);
  });
});
