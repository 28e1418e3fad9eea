import type { CatalogEntry } from "../api";
import { getDestination } from "../geo";
import { createTerrainService, type TerrainService } from "../terrainService";
import { createSyntheticSource } from "../testing";
import { HORIZON_STEP_DEG, type AngularBounds, type Panorama } from "./types";

/** 1.1 km west of the antimeridian, so that every eastward ray crosses it. */
const VIEWPOINT = { lat: 0, lon: 179.99 };

function buildPeak(
  id: string,
  azimuthDeg: number,
  distanceM: number,
  elevationM: number | null,
): CatalogEntry {
  const position = getDestination(VIEWPOINT, azimuthDeg, distanceM);
  return { id, kind: "peak", name: id, ...position, elevationM, importance: 0.5 };
}

function getPyramidElevationM(eastM: number, northM: number, summitElevationM: number): number {
  return Math.max(0, summitElevationM - 0.5 * Math.max(Math.abs(eastM), Math.abs(northM)));
}

/** A sea with pyramids 5 km and 20 km to the east, and missing data 8 km to the south. */
const source = createSyntheticSource({
  origin: VIEWPOINT,
  getElevationM(eastM, northM) {
    if (northM < -8000 && northM > -9000 && Math.abs(eastM) < 1410) return NaN;
    return (
      getPyramidElevationM(eastM - 5000, northM, 500) +
      getPyramidElevationM(eastM - 20_000, northM, 4000)
    );
  },
  catalog: [
    buildPeak("near", 90, 5000, 520),
    { ...buildPeak("far", 90, 20_000, 4000), importance: 0.9 },
    buildPeak("below-ridge", 90, 10_000, 950),
    buildPeak("above-ridge", 90, 10_000, 1020),
    // The sight line over the near summit passes 200 m behind it at about 515 m.
    buildPeak("behind-shoulder", 90, 5200, 503),
    buildPeak("far-below-shoulder", 90, 5200, 480),
    buildPeak("no-elevation", 90, 19_000, null),
    // Sight lines over the sea pass 315 m above it at 80 km; without refraction, 371 m.
    buildPeak("below-horizon", 0, 80_000, 305),
    buildPeak("above-horizon", 0, 80_000, 325),
    buildPeak("within-radius", 270, 99_900, 4000),
    buildPeak("beyond-radius", 270, 100_100, 4000),
    buildPeak("before-gap", 180, 7000, 1000),
    buildPeak("behind-gap", 180, 12_000, 4000),
    buildPeak("at-viewpoint", 0, 30, 20),
    { ...buildPeak("hut", 0, 1000, 100), kind: "hut" },
  ],
});

let service: TerrainService;
let panorama: Panorama;

beforeAll(async () => {
  service = createTerrainService(source);
  panorama = await service.computePanorama(VIEWPOINT);
});

const findPeak = (id: string) => panorama.peaks.find((peak) => peak.id === id);

describe("peaks", () => {
  it.each(["near", "far", "above-ridge", "above-horizon", "within-radius", "before-gap"])(
    "includes %p",
    (id) => {
      expect(findPeak(id)).toBeDefined();
    },
  );

  it.each(["below-ridge", "below-horizon", "beyond-radius", "behind-gap", "at-viewpoint", "hut"])(
    "excludes %p",
    (id) => {
      expect(findPeak(id)).toBeUndefined();
    },
  );

  it("includes a peak whose own shoulder hides less than 20 m of it", () => {
    expect(findPeak("behind-shoulder")).toBeDefined();
  });

  it("excludes a peak whose own shoulder hides more than 20 m of it", () => {
    expect(findPeak("far-below-shoulder")).toBeUndefined();
  });

  it("lists the most important first", () => {
    expect(panorama.peaks[0]).toMatchObject({ id: "far", azimuthDeg: 90, distanceM: 20_000 });
  });

  it("places a peak on the drawn summit, below its catalogue elevation at 5.8°", () => {
    expect(findPeak("near")?.altitudeDeg).toBeCloseTo(5.55, 1);
  });

  it("takes a missing elevation from the terrain", () => {
    expect(findPeak("no-elevation")?.elevationM).toBe(3500);
  });
});

describe("horizon", () => {
  it("is seen from 10 m above the ground", () => {
    expect(panorama.eyeElevationM).toBe(10);
  });

  it("dips 0.095° over the sea", () => {
    expect(panorama.horizonAltitudesDeg[0]).toBe(-0.095);
  });

  it("rises to the highest summit in its azimuth", () => {
    expect(panorama.horizonAltitudesDeg[90 / HORIZON_STEP_DEG]).toBeCloseTo(11.17, 1);
  });
});

describe("ridges", () => {
  const listRidgesAt = (azimuthDeg: number) =>
    panorama.ridges.filter(
      ({ points }) => points[0]![0] <= azimuthDeg && points.at(-1)![0] >= azimuthDeg,
    );

  it("outlines a summit and the summit behind it", () => {
    const maxAltitudesDeg = listRidgesAt(90).map(({ points }) =>
      Math.floor(Math.max(...points.map(([, altitudeDeg]) => altitudeDeg))),
    );

    expect(new Set(maxAltitudesDeg)).toEqual(new Set([5, 11]));
  });

  it("reduces a straight skyline to its end points", () => {
    expect(listRidgesAt(300).map((ridge) => ridge.points.length)).toEqual([2]);
  });

  it("continues the skyline to 360°", () => {
    expect(listRidgesAt(300)[0]?.points.at(-1)).toEqual([360, -0.095]);
  });

  it("does not outline the edge of missing data", () => {
    expect(listRidgesAt(180)).toEqual([]);
  });
});

describe("gaps", () => {
  const rejectRequest = () => Promise.reject(new Error("offline"));

  it("reports the azimuths and distance of missing data", () => {
    expect(panorama.gaps).toEqual([
      {
        startAzimuthDeg: expect.closeTo(170, 0) as number,
        endAzimuthDeg: expect.closeTo(190, 0) as number,
        distanceM: expect.closeTo(7950, -2) as number,
        cause: "notCovered",
      },
    ]);
  });

  it("reports tiles that cannot be fetched as notLoaded", async () => {
    const offlineService = createTerrainService({
      ...source,
      readTile: (kind, address) =>
        address.z === 12 ? source.readTile(kind, address) : rejectRequest(),
    });

    const { gaps } = await offlineService.computePanorama(VIEWPOINT);

    expect(gaps.map((gap) => gap.cause)).toEqual(["notLoaded", "notCovered", "notLoaded"]);
  });

  it.each([
    ["notCovered", () => Promise.resolve(null)],
    ["notLoaded", rejectRequest],
  ])("is one %s gap when the viewpoint has no terrain", async (cause, readTile) => {
    const result = await createTerrainService({ ...source, readTile }).computePanorama(VIEWPOINT);

    expect(result).toMatchObject({
      eyeElevationM: null,
      gaps: [{ startAzimuthDeg: 0, endAzimuthDeg: 360, distanceM: 0, cause }],
    });
  });

  it("reports an incomplete catalogue when its tiles cannot be fetched", async () => {
    const offlineService = createTerrainService({ ...source, readTile: rejectRequest });

    expect((await offlineService.computePanorama(VIEWPOINT)).isCatalogComplete).toBe(false);
  });

  it("has no terrain at a pole", async () => {
    const result = await createTerrainService(source).computePanorama({ lat: 90, lon: 0 });

    expect(result.eyeElevationM).toBeNull();
  });
});

describe("images", () => {
  const containsAngle = (bounds: AngularBounds, azimuthDeg: number, altitudeDeg: number) =>
    bounds.startAzimuthDeg <= azimuthDeg &&
    bounds.endAzimuthDeg > azimuthDeg &&
    bounds.minAltitudeDeg <= altitudeDeg &&
    bounds.maxAltitudeDeg > altitudeDeg;

  async function renderPixel(azimuthDeg: number, altitudeDeg: number) {
    const bounds = {
      startAzimuthDeg: azimuthDeg,
      endAzimuthDeg: azimuthDeg + 1 / 24,
      minAltitudeDeg: altitudeDeg - 1 / 24,
      maxAltitudeDeg: altitudeDeg,
    };
    const { uri } = await service.renderPanoramaImage({ viewpoint: VIEWPOINT, bounds });
    const [, green, blue, alpha] = Buffer.from(uri.split(",")[1]!, "base64");
    return { green: green!, blue: blue!, alpha };
  }

  it("cover every azimuth from −50° to the skyline", () => {
    const uncoveredAltitudesDeg = panorama.horizonAltitudesDeg.flatMap((horizonDeg, index) =>
      [-50, -30, -10, horizonDeg].filter(
        (altitudeDeg) =>
          !panorama.imageBounds.some((bounds) =>
            containsAngle(bounds, index * HORIZON_STEP_DEG, altitudeDeg),
          ),
      ),
    );

    expect(uncoveredAltitudesDeg).toEqual([]);
  });

  it("are transparent 0.1° above the skyline", async () => {
    expect((await renderPixel(90, 11.3)).alpha).toBe(0);
  });

  it("are opaque 0.1° below the skyline", async () => {
    expect((await renderPixel(90, 11.07)).alpha).toBe(255);
  });

  it("draw level ground at 0 m as water", async () => {
    const { green, blue } = await renderPixel(0, -45);

    expect(blue).toBeGreaterThan(green);
  });

  it("fit in a 1 MB message without compression", async () => {
    const bounds = panorama.imageBounds[0]!;

    const image = await service.renderPanoramaImage({ viewpoint: VIEWPOINT, bounds });

    expect(JSON.stringify(image).length).toBeLessThan(1_000_000);
  });
});
