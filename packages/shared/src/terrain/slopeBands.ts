export type SlopeBand = "below27" | "27to30" | "30to35" | "35to40" | "above40";

export const MIN_AVALANCHE_SLOPE_DEG = 27;
export const MAX_AVALANCHE_SLOPE_DEG = 40;

/** Lower bounds are inclusive, except that exactly 40° is in the 35–40° band. */
export function getSlopeBand(slopeDeg: number): SlopeBand {
  if (slopeDeg < MIN_AVALANCHE_SLOPE_DEG) return "below27";
  if (slopeDeg < 30) return "27to30";
  if (slopeDeg < 35) return "30to35";
  if (slopeDeg <= MAX_AVALANCHE_SLOPE_DEG) return "35to40";
  return "above40";
}

export function isAvalancheTerrain(slopeDeg: number): boolean {
  return slopeDeg >= MIN_AVALANCHE_SLOPE_DEG && slopeDeg <= MAX_AVALANCHE_SLOPE_DEG;
}
