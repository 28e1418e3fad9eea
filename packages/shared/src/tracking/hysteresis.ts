export interface Hysteresis {
  /** 1 while ascending, −1 while descending, and 0 until the first change reaches the threshold. */
  direction: number;
  /** The highest elevation of the current ascent, or the lowest of the current descent. */
  extremeM: number;
}

export function createHysteresis(elevationM: number): Hysteresis {
  return { direction: 0, extremeM: elevationM };
}

/** Follows any change in the current direction, and a reversal once it reaches `thresholdM`. */
export function advanceHysteresis(
  hysteresis: Hysteresis,
  elevationM: number,
  thresholdM: number,
): Hysteresis {
  const changeM = elevationM - hysteresis.extremeM;
  const isFollowed = changeM * hysteresis.direction > 0 || Math.abs(changeM) >= thresholdM;
  return isFollowed ? { direction: Math.sign(changeM), extremeM: elevationM } : hysteresis;
}
