import { createTerrainService } from "../terrainService";
import { createSyntheticSource, offsetPoint, type Offset, type SyntheticTerrain } from "../testing";
import { analyzeImport, analyzePath, completeAnalysis, type TerrainSampler } from "./analyzePath";
import type { PathPoint, PathWay } from "./path";
import { DEFAULT_ROUTING_PROFILE } from "./route";

const ORIGIN = { lat: 47, lon: 11 };
const EASY_PATH: PathWay = { kind: "path", sacGrade: 1, structure: null };

function createSampler(getElevationM: SyntheticTerrain["getElevationM"]) {
  return createTerrainService(createSyntheticSource({ origin: ORIGIN, getElevationM }))
    .sampleTerrain;
}

const sampleRamp = createSampler((eastM) => 1000 + 0.06 * eastM);
/** Faces south at 40°. */
const sampleSlope = createSampler((_eastM, northM) => 2000 + 0.839 * northM);
/** A ridge with 33° flanks from 500 to 1,500 m east. There is no terrain beyond 3 km east. */
const sampleRidge = createSampler((eastM) =>
  eastM > 3000 ? NaN : 1000 + 0.65 * Math.max(0, 500 - Math.abs(eastM - 1000)),
);

function buildPoint(offset: Offset, way: Partial<PathWay> = {}): PathPoint {
  return { ...offsetPoint(ORIGIN, offset), elevationM: null, way: { ...EASY_PATH, ...way } };
}

function buildLine(end: Offset, way?: Partial<PathWay>): PathPoint[] {
  return [buildPoint([0, 0]), buildPoint(end, way)];
}

function buildFilePoint(eastM: number, elevationM: number | null): PathPoint {
  return { ...offsetPoint(ORIGIN, [eastM, 0]), elevationM };
}

describe("statistics", () => {
  it("estimates 180 minutes for 10 km with 600 m of ascent", async () => {
    expect((await analyzePath(buildLine([10_000, 0]), sampleRamp)).estMinutes).toBe(180);
  });

  it("adds no time for a descent below 12°", async () => {
    expect((await analyzePath(buildLine([10_000, 0]).reverse(), sampleRamp)).estMinutes).toBe(120);
  });

  it("adds a minute for each 20 m of steep descent", async () => {
    expect((await analyzePath(buildLine([0, -1000]), sampleSlope)).estMinutes).toBe(55);
  });

  it.each([10, 25, 50, 100])(
    "counts under 20 m on a level traverse of 40° that zigzags ±5 m every %i m",
    async (spacingM) => {
      const path = Array.from({ length: 2000 / spacingM + 1 }, (_, index) =>
        buildPoint([index * spacingM, index % 2 === 0 ? -5 : 5]),
      );

      expect((await analyzePath(path, sampleSlope)).ascentM).toBeLessThan(20);
    },
  );

  it("counts both sides of a ridge", async () => {
    const { ascentM, descentM } = await analyzePath(buildLine([2000, 0]), sampleRidge);

    expect(ascentM).toBeGreaterThan(310);
    expect(descentM).toBe(ascentM);
  });

  it.each(["tunnel", "bridge"] as const)(
    "takes a %s's elevation from its ends",
    async (structure) => {
      const path = [
        ...buildLine([400, 0]),
        buildPoint([1000, 0], { structure }),
        buildPoint([1600, 0], { structure }),
        buildPoint([2000, 0]),
      ];

      expect((await analyzePath(path, sampleRidge)).ascentM).toBe(0);
    },
  );

  it("reports the slope of the terrain, not the gradient of a traverse", async () => {
    expect((await analyzePath(buildLine([500, 0]), sampleSlope)).maxSlopeDeg).toBeCloseTo(40, 0);
  });

  it("measures the distance without terrain", async () => {
    expect((await analyzePath(buildLine([5000, 0]), sampleRidge)).unknownSlopeM).toBeCloseTo(
      2050,
      -2,
    );
  });

  it("has no maximum slope when all terrain is missing", async () => {
    const path = [buildPoint([4000, 0]), buildPoint([5000, 0])];

    expect((await analyzePath(path, sampleRidge)).maxSlopeDeg).toBeNull();
  });
});

describe("sections", () => {
  it("gives the length, aspect and elevation of avalanche terrain", async () => {
    const { sections } = await analyzePath(buildLine([900, 0]), sampleRidge);

    expect(sections).toMatchObject([{ kind: "avalancheTerrain", aspectDeg: 270 }]);
    expect(sections[0]?.lengthM).toBeCloseTo(400, -2);
    expect(sections[0]?.maxElevationM).toBeCloseTo(1260, -1);
  });

  it.each<[Partial<PathWay>, string[]]>([
    [{ sacGrade: 2 }, []],
    [{ sacGrade: null }, []],
    [{ sacGrade: 3 }, ["difficultTrail"]],
    [{ kind: "viaFerrata" }, ["viaFerrata"]],
  ])("lists %j on gentle ground as %j", async (way, expected) => {
    const { sections } = await analyzePath(buildLine([500, 0], way), sampleRamp);

    expect(sections.map(({ kind }) => kind)).toEqual(expected);
  });

  it("lists an ungraded path on a mountainside as of unknown difficulty", async () => {
    const { sections } = await analyzePath(buildLine([900, 0], { sacGrade: null }), sampleRidge);

    expect(sections[0]?.kind).toBe("unknownDifficulty");
  });
});

describe("analyzeImport", () => {
  async function importElevations(...elevationsM: (number | null)[]) {
    const points = elevationsM.map((elevationM, index) => buildFilePoint(100 * index, elevationM));
    const { geometry } = await analyzeImport([points], sampleRidge);
    return geometry.map(([, , elevationM]) => elevationM);
  }

  it("keeps the elevations of the file", async () => {
    expect(await importElevations(10, 50, 20)).toEqual([10, 50, 20]);
  });

  it("interpolates between occasional elevations", async () => {
    expect(await importElevations(10, null, null, null, 50)).toEqual([10, 20, 30, 40, 50]);
  });

  it("treats a 0 between high elevations as missing", async () => {
    expect(await importElevations(2000, 0, 2020)).toEqual([2000, 2010, 2020]);
  });

  it("keeps a 0 at the coast", async () => {
    expect(await importElevations(0, 10, 20)).toEqual([0, 10, 20]);
  });

  it.each([null, 0])("uses the terrain when every elevation is %j", async (elevationM) => {
    expect(await importElevations(elevationM, elevationM)).toEqual([1000, 1000]);
  });

  it("marks the gap between segments and leaves it out of the statistics", async () => {
    const first = [buildFilePoint(0, 10), buildFilePoint(100, 10)];
    const second = [buildFilePoint(900, 500), buildFilePoint(1000, 500)];

    expect(await analyzeImport([first, second], sampleRamp)).toMatchObject({
      distanceM: 200,
      ascentM: 0,
      offTrailIndexes: [2],
      sections: [{ kind: "gap" }],
    });
  });
});

describe("completeAnalysis", () => {
  const sampleNoTerrain: TerrainSampler = (points) => Promise.resolve(points.map(() => null));

  async function planWithoutTerrain(path: PathPoint[]) {
    const analysis = await analyzePath(path, sampleNoTerrain);
    return { ...analysis, waypoints: [], profile: DEFAULT_ROUTING_PROFILE };
  }

  it("equals an import that had the terrain", async () => {
    const segments = [
      [buildFilePoint(0, null), buildFilePoint(700, null)],
      [buildFilePoint(900, 1300), buildFilePoint(1400, 1100)],
    ];
    const plan = await analyzeImport(segments, sampleNoTerrain);

    expect(await completeAnalysis(plan, sampleRidge)).toEqual(
      await analyzeImport(segments, sampleRidge),
    );
  });

  it("adds avalanche terrain to the sections of the ways", async () => {
    const plan = await planWithoutTerrain(buildLine([900, 0], { sacGrade: 4 }));

    expect(await completeAnalysis(plan, sampleRidge)).toMatchObject({
      unknownSlopeM: 0,
      sections: [{ kind: "difficultTrail", sacGrade: 4 }, { kind: "avalancheTerrain" }],
    });
  });

  it("finds no avalanche terrain in a tunnel", async () => {
    const path = [...buildLine([400, 0]), buildPoint([1600, 0], { structure: "tunnel" })];
    const plan = await planWithoutTerrain(path);

    expect((await completeAnalysis(plan, sampleRidge))?.avalancheTerrainM).toBe(0);
  });

  it("resolves to null while the terrain is still missing", async () => {
    const plan = await planWithoutTerrain(buildLine([900, 0]));

    expect(await completeAnalysis(plan, sampleNoTerrain)).toBeNull();
  });
});
