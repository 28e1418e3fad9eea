import { fromMercator, normalizeSignedAngle, toMercator, type LatLon } from "@toposcope/shared/geo";

import { createProjection, getPaddedRect, type GroundPoint, type Viewport } from "./projection";
import { containsPoint } from "./screenRect";

/** Room for the label of a summit at the end of a route, beside and above it. */
const LABEL_MARGIN = 56;
const MAX_MARGIN_FRACTION = 0.19;
/** Keeps a waypoint's marker above the line of credits. */
const MIN_BOTTOM_MARGIN = 32;
const ZOOM_STEP = 0.05;

/** Returns the centre of the points' bounding box, which may cross the antimeridian. */
export function getPointsCenter(points: LatLon[]): LatLon {
  const mercatorPoints = points.map(toMercator);
  const xs = mercatorPoints.map(({ x }) => x - Math.round(x - mercatorPoints[0]!.x));
  const ys = mercatorPoints.map(({ y }) => y);
  const getMiddle = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  const { lat, lon } = fromMercator({ x: getMiddle(xs), y: getMiddle(ys) });
  return { lat, lon: normalizeSignedAngle(lon) };
}

/** Returns the deepest zoom, up to the viewport's own, that shows every point inside the padding. */
export function findFittingZoom(viewport: Viewport, points: GroundPoint[]): number {
  const { x, y, width, height } = getPaddedRect(viewport);
  const marginX = Math.min(LABEL_MARGIN, width * MAX_MARGIN_FRACTION);
  const marginY = Math.min(LABEL_MARGIN, height * MAX_MARGIN_FRACTION);
  const bottomMargin = Math.max(marginY, Math.min(MIN_BOTTOM_MARGIN, height / 3));
  const frame = {
    x: x + marginX,
    y: y + marginY,
    width: width - 2 * marginX,
    height: height - marginY - bottomMargin,
  };

  for (let zoom = viewport.camera.zoom; zoom > 0; zoom -= ZOOM_STEP) {
    const { projectPoint } = createProjection({
      ...viewport,
      camera: { ...viewport.camera, zoom },
    });
    if (points.map(projectPoint).every((point) => point && containsPoint(frame, point)))
      return zoom;
  }
  return 0;
}
