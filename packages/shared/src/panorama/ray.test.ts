import { fromMercator, getDestination, getDistanceM, toMercator } from "../geo";
import { createRay } from "./ray";

it.each([0, 50, 90, 200])(
  "follows the great circle within 2 m at latitude 60°, azimuth %p°",
  (azimuthDeg) => {
    const viewpoint = { lat: 60, lon: 10 };
    const distanceM = 79_000;
    const origin = toMercator(viewpoint);

    const ray = createRay(viewpoint, azimuthDeg);

    const point = fromMercator({
      x: origin.x + ray.linearX * distanceM + ray.quadraticX * distanceM ** 2,
      y: origin.y + ray.linearY * distanceM + ray.quadraticY * distanceM ** 2,
    });
    expect(getDistanceM(point, getDestination(viewpoint, azimuthDeg, distanceM))).toBeLessThan(2);
  },
);
