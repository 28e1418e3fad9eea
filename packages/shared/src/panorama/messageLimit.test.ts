import { limitPanoramaSize } from "./messageLimit";
import type { Panorama } from "./types";

const panorama: Panorama = {
  viewpoint: { lat: 35, lon: 138 },
  eyeElevationM: 3000,
  peaks: Array.from({ length: 9000 }, (_, index) => ({
    id: `peak-${index}`,
    kind: "peak",
    name: "富士山".repeat(5),
    lat: 35,
    lon: 138,
    elevationM: 2000,
    importance: 0.5,
    azimuthDeg: 0,
    altitudeDeg: 0,
    distanceM: 100_000 - 10 * index,
  })),
  isCatalogComplete: true,
  ridges: [],
  horizonAltitudesDeg: [],
  gaps: [],
  imageBounds: [],
};

it("limits a panorama of 9,000 peaks to 1 MB of UTF-8", () => {
  expect(Buffer.byteLength(JSON.stringify(limitPanoramaSize(panorama)))).toBeLessThan(1_000_000);
});

it("keeps the nearest of equally important peaks", () => {
  expect(limitPanoramaSize(panorama).peaks.at(-1)?.id).toBe("peak-8999");
});
