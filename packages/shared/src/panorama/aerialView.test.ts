import { getDestination } from "../geo";
import { createTerrainService } from "../terrainService";
import { createSyntheticSource } from "../testing";
import { listAerialCameras, type Summit } from "./aerialView";

/** 1.1 km west of the antimeridian. */
const ORIGIN = { lat: 0, lon: 179.99 };

function buildSummit(id: string, azimuthDeg: number, distanceM: number, elevationM = 3000): Summit {
  return { id, ...getDestination(ORIGIN, azimuthDeg, distanceM), elevationM };
}

describe("listAerialCameras", () => {
  it("keeps every summit away from the image's edges", () => {
    const summits = [
      buildSummit("center", 0, 0, 3500),
      buildSummit("east", 80, 8000, 2200),
      buildSummit("south", 200, 7000),
    ];

    const coordinates = listAerialCameras(summits)
      .flatMap(({ positions }) => positions)
      .flatMap(({ x, y }) => [x, y]);

    expect(Math.min(...coordinates)).toBeGreaterThan(0.06);
    expect(Math.max(...coordinates)).toBeLessThan(0.94);
  });

  it("prefers a camera that sees two summits side by side", () => {
    const [camera] = listAerialCameras([buildSummit("south", 0, 0), buildSummit("north", 0, 2000)]);

    expect(camera!.azimuthDeg % 180).toBeCloseTo(90);
  });

  it("leaves out a summit that is far from the first", () => {
    const [camera] = listAerialCameras([buildSummit("near", 0, 0), buildSummit("far", 0, 90_000)]);

    expect(camera?.positions).toMatchObject([{ id: "near" }]);
  });
});

describe("renderAerialView", () => {
  const source = createSyntheticSource({ origin: ORIGIN, getElevationM: () => 0, maxZoom: -1 });
  const summits = [buildSummit("center", 0, 0)];

  it("resolves to null where the server has no terrain", async () => {
    expect(await createTerrainService(source).renderAerialView(summits)).toBeNull();
  });

  it("rejects when tiles cannot be loaded", async () => {
    const readTile = () => Promise.reject(new Error("Network Error"));
    const service = createTerrainService({ ...source, readTile });

    await expect(service.renderAerialView(summits)).rejects.toThrow("Network Error");
  });
});
