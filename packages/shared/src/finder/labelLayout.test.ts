import fc from "fast-check";

import { toRadians } from "../geo";
import type { VisiblePeak } from "../panorama";
import {
  EMPTY_LABEL_LAYOUT,
  getLabelTip,
  layOutLabels,
  type LabelLayout,
  type LabelViewport,
} from "./labelLayout";
import { getNeighborDistancesPx, selectLabelledPeaks } from "./labelSelection";
import type { Pose } from "./pose";

const LABEL_LENGTH_PX = 160;
const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 300 };
const PHONE: LabelViewport = {
  lens: { width: 390, height: 760, focalPx: 570, projection: "perspective" },
  insets: { top: 110, bottom: 150 },
  thicknessPx: 26,
};
const TABLET: LabelViewport = {
  ...PHONE,
  lens: { width: 1366, height: 1024, focalPx: 1030, projection: "perspective" },
};
const PANORAMA: LabelViewport = {
  ...PHONE,
  lens: { ...PHONE.lens, projection: "equirectangular" },
};

function buildPeak(fields: Partial<VisiblePeak>): VisiblePeak {
  return {
    id: "peak",
    kind: "peak",
    name: "Peak",
    lat: 47,
    lon: 11,
    elevationM: 2500,
    importance: 0.5,
    azimuthDeg: 0,
    altitudeDeg: 0,
    distanceM: 10_000,
    ...fields,
  };
}

/** Returns the layout after each pose in turn. */
function layOutPoses(
  peaks: VisiblePeak[],
  poses: Partial<Pose>[],
  viewport = PHONE,
): LabelLayout[] {
  const labels = selectLabelledPeaks(peaks, viewport.lens.focalPx, viewport.thicknessPx).map(
    (peak) => ({ ...peak, lengthPx: LABEL_LENGTH_PX }),
  );
  let layout = EMPTY_LABEL_LAYOUT;
  return poses.map((pose) => {
    layout = layOutLabels(
      labels,
      { azimuthDeg: 0, pitchDeg: 0, rollDeg: 0, ...pose },
      viewport,
      layout,
    );
    return layout;
  });
}

function layOutPose(peaks: VisiblePeak[], pose: Partial<Pose> = {}, viewport = PHONE): LabelLayout {
  return layOutPoses(peaks, [pose], viewport)[0]!;
}

function getVisibleIds({ placements }: LabelLayout): string[] {
  return Object.keys(placements).filter((id) => placements[id]!.isVisible);
}

function buildJitter(centerDeg: number): number[] {
  return Array.from({ length: 8 }, (_, index) => centerDeg + (index % 2 === 0 ? 0.15 : -0.15));
}

describe("label selection", () => {
  const mainSummit = buildPeak({ id: "main", azimuthDeg: 0.5, importance: 0.7 });
  const subsidiaryTop = buildPeak({ id: "subsidiary", azimuthDeg: 359.5, importance: 0.2 });

  it.each([
    ["first", [mainSummit, subsidiaryTop]],
    ["last", [subsidiaryTop, mainSummit]],
  ])("prefers the main summit to its subsidiary top when it is listed %s", (_name, peaks) => {
    expect(getVisibleIds(layOutPose(peaks))).toEqual(["main"]);
  });

  it("prefers a near peak to a more important one on the horizon", () => {
    const nearPeak = buildPeak({ id: "near", importance: 0.55, distanceM: 1300 });
    const distantPeak = buildPeak({ id: "distant", importance: 0.7, distanceM: 50_000 });

    expect(selectLabelledPeaks([distantPeak, nearPeak], 570, 24)).toEqual([nearPeak]);
  });

  it("prefers a peak on the horizon to a minor hill nearby", () => {
    const hill = buildPeak({ id: "hill", importance: 0.3, distanceM: 3000 });
    const distantPeak = buildPeak({ id: "distant", distanceM: 50_000 });

    expect(selectLabelledPeaks([hill, distantPeak], 570, 24)).toEqual([distantPeak]);
  });

  it("prefers the higher of two equally important peaks", () => {
    const peaks = [
      buildPeak({ id: "a", elevationM: 2400 }),
      buildPeak({ id: "b", elevationM: 2410 }),
    ];

    expect(getVisibleIds(layOutPose(peaks))).toEqual(["b"]);
  });

  it("keeps the 30 most important of 34 labels that fit on the screen", () => {
    const peaks = Array.from({ length: 34 }, (_, index) =>
      buildPeak({ id: `peak-${index}`, azimuthDeg: index * 1.75, importance: index / 34 }),
    );

    const visibleIds = getVisibleIds(layOutPose(peaks, { azimuthDeg: 29 }, TABLET));

    const hiddenIds = peaks.map(({ id }) => id).filter((id) => !visibleIds.includes(id));
    expect(hiddenIds).toEqual(["peak-0", "peak-1", "peak-2", "peak-3"]);
  });
});

describe("layOutLabels", () => {
  it("puts the label on a vertical leader line above the summit", () => {
    expect(layOutPose([buildPeak({})]).placements.peak).toMatchObject({
      summit: { x: 195, y: 380 },
      root: { x: 195, y: 328 },
    });
  });

  it("puts the label below a summit near the top of the screen", () => {
    expect(layOutPose([buildPeak({ altitudeDeg: 20 })])).toMatchObject({
      side: "below",
      placements: { peak: { isVisible: true } },
    });
  });

  it.each([0, 90, 180, -90])("labels a summit in the centre at a roll of %d°", (rollDeg) => {
    expect(getVisibleIds(layOutPose([buildPeak({})], { rollDeg }))).toEqual(["peak"]);
  });

  it("keeps a label visible while its summit moves from the bottom inset to the top inset", () => {
    const poses = Array.from({ length: 180 }, (_, index) => ({ pitchDeg: 21 - index / 4 }));

    const layouts = layOutPoses([buildPeak({})], poses);

    expect(layouts.filter((layout) => getVisibleIds(layout).length === 0)).toEqual([]);
  });

  it.each([
    [18, ["peak"]],
    [20, []],
  ])(
    "shows a label at azimuth %d° only if its summit is inside the right edge",
    (azimuthDeg, expected) => {
      expect(getVisibleIds(layOutPose([buildPeak({ azimuthDeg })]))).toEqual(expected);
    },
  );

  it("hides the label of a summit under the bottom inset", () => {
    expect(getVisibleIds(layOutPose([buildPeak({ altitudeDeg: -25 })]))).toEqual([]);
  });

  it("hides the label of a summit under the corner inset", () => {
    const viewport = { ...PHONE, insets: { ...PHONE.insets, corner: { width: 200, height: 240 } } };

    expect(getVisibleIds(layOutPose([buildPeak({})], {}, viewport))).toEqual([]);
  });

  it("focuses the label nearest the centre line", () => {
    const peaks = [
      buildPeak({ id: "left", azimuthDeg: 355, importance: 0.9 }),
      buildPeak({ id: "right", azimuthDeg: 2 }),
    ];

    expect(layOutPose(peaks).focusedId).toBe("right");
  });

  it("moves the row by less than 3 px per 0.1° while a higher summit leaves the view", () => {
    const peaks = [
      buildPeak({ azimuthDeg: 8 }),
      buildPeak({ id: "high", azimuthDeg: 345, altitudeDeg: 5 }),
    ];
    const poses = Array.from({ length: 150 }, (_, index) => ({ azimuthDeg: index / 10 }));

    const rowYs = layOutPoses(peaks, poses).map(({ placements }) => placements.peak!.root.y);

    const stepsPx = rowYs.slice(1).map((rowY, index) => Math.abs(rowY - rowYs[index]!));
    expect(Math.max(...stepsPx)).toBeLessThan(3);
  });
});

describe("layOutLabels for any peaks and pose", () => {
  const generateAngle = (min: number, max: number) =>
    fc.noBias(fc.integer({ min: min * 100, max: max * 100 })).map((value) => value / 100);
  const anyPeaks = fc
    .array(
      fc.record({
        azimuthDeg: generateAngle(130, 230),
        altitudeDeg: generateAngle(-10, 25),
        importance: generateAngle(0, 1),
      }),
      { maxLength: 300, size: "max" },
    )
    .map((peaks) => peaks.map((peak, index) => buildPeak({ ...peak, id: `peak-${index}` })));
  const anyPose = fc.record({
    azimuthDeg: generateAngle(160, 200),
    pitchDeg: generateAngle(-30, 45),
    rollDeg: generateAngle(-180, 180),
  });
  const anyViewport = fc.constantFrom(PHONE, TABLET, PANORAMA);

  function checkProperty(
    check: (peaks: VisiblePeak[], pose: Pose, viewport: LabelViewport) => void,
  ) {
    fc.assert(fc.property(anyPeaks, anyPose, anyViewport, check), PROPERTY_OPTIONS);
  }

  it("shows at most 30 labels", () => {
    checkProperty((peaks, pose, viewport) => {
      expect(getVisibleIds(layOutPose(peaks, pose, viewport)).length).toBeLessThanOrEqual(30);
    });
  });

  it("keeps the axes of the labels at least one thickness apart", () => {
    checkProperty((peaks, pose, viewport) => {
      const { placements, rotationDeg } = layOutPose(peaks, pose, viewport);

      const rotationRad = toRadians(rotationDeg);
      const offsetsPx = Object.values(placements)
        .map(({ root }) => root.y * Math.cos(rotationRad) - root.x * Math.sin(rotationRad))
        .sort((a, b) => a - b);
      const distancesPx = offsetsPx.slice(1).map((offsetPx, index) => offsetPx - offsetsPx[index]!);
      expect(Math.min(...distancesPx)).toBeGreaterThanOrEqual(26);
    });
  });

  it("keeps visible labels clear of the insets", () => {
    checkProperty((peaks, pose, viewport) => {
      const layout = layOutPose(peaks, pose, viewport);

      const { height } = viewport.lens;
      const clearancesPx = Object.values(layout.placements)
        .filter(({ isVisible }) => isVisible)
        .flatMap(({ root }) => [root, getLabelTip(root, LABEL_LENGTH_PX - 26, layout)])
        .flatMap(({ y }) => [y - 110, height - 150 - y]);
      expect(Math.min(...clearancesPx)).toBeGreaterThanOrEqual(13);
    });
  });

  it("settles on the same labels, side and focus under ±0.15° of jitter", () => {
    checkProperty((peaks, pose) => {
      const poses = buildJitter(pose.azimuthDeg).map((azimuthDeg) => ({ ...pose, azimuthDeg }));

      const [first, second] = layOutPoses(peaks, poses)
        .slice(-2)
        .map((layout) => [getVisibleIds(layout), layout.side, layout.focusedId]);

      expect(second).toEqual(first);
    });
  });
});

describe("getNeighborDistancesPx", () => {
  it("measures to the nearest label on each side, across north", () => {
    const peaks = [1, 358, 7, 90].map((azimuthDeg) => buildPeak({ azimuthDeg }));

    const { left, right } = getNeighborDistancesPx(peaks[0]!, peaks, 570);

    expect([left, right].map(Math.round)).toEqual([27, 55]);
  });

  it("returns Infinity for the only label", () => {
    const peak = buildPeak({});

    expect(getNeighborDistancesPx(peak, [peak], 570)).toEqual({ left: Infinity, right: Infinity });
  });
});
