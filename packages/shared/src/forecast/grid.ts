import type { LatLon } from "../geo";

const CELLS_PER_DEGREE = 10;

/** The only zoom that `GET /snow` serves. */
export const SNOW_TILE_ZOOM = 10;

function getCellCenterDeg(coordinateDeg: number, limitDeg: number): number {
  const lastIndex = limitDeg * CELLS_PER_DEGREE - 1;
  const index = Math.min(Math.floor(coordinateDeg * CELLS_PER_DEGREE), lastIndex);
  return (index + 0.5) / CELLS_PER_DEGREE;
}

/**
 * Returns the centre of the 0.1° cell that contains `position`. The app requests forecasts for
 * cell centres only, so one cached response serves every point of a cell.
 */
export function getForecastCell(position: LatLon): LatLon {
  return { lat: getCellCenterDeg(position.lat, 90), lon: getCellCenterDeg(position.lon, 180) };
}
