import { clamp, smoothstep } from "../math";

export const KEYFRAMES_PER_SECOND = 10;

const MIN_DURATION_S = 15;
const MAX_DURATION_S = 30;
const MIN_DURATION_DISTANCE_M = 5000;
const DURATION_PER_DOUBLING_S = 5;

/** Seconds from the start. */
const OPENING = { approachStartS: 0.6, departureS: 1.8, approachEndS: 3.4 };
/** Seconds before the end. */
const CLOSING = { retreatStartS: 3.8, arrivalS: 2.6, retreatEndS: 0.8 };
/** The share of the marker's travel time in which it accelerates, and likewise decelerates. */
const RAMP_FRACTION = 0.1;

export function getDurationS(distanceM: number): number {
  const extensionS = DURATION_PER_DOUBLING_S * Math.log2(distanceM / MIN_DURATION_DISTANCE_M);
  return clamp(Math.round(MIN_DURATION_S + extensionS), MIN_DURATION_S, MAX_DURATION_S);
}

/** Returns the marker's position as a fraction of the line. */
export function getProgress(timeS: number, durationS: number): number {
  const travelTimeS = durationS - CLOSING.arrivalS - OPENING.departureS;
  const fraction = clamp((timeS - OPENING.departureS) / travelTimeS, 0, 1);
  const fromEnd = Math.min(fraction, 1 - fraction);
  const travelled =
    fromEnd < RAMP_FRACTION ? fromEnd ** 2 / (2 * RAMP_FRACTION) : fromEnd - RAMP_FRACTION / 2;
  const share = travelled / (1 - RAMP_FRACTION);
  return fraction < 0.5 ? share : 1 - share;
}

/** Returns 1 in the opening and closing overviews, and 0 during the chase. */
export function getOverviewWeight(timeS: number, durationS: number): number {
  const approach = smoothstep(OPENING.approachStartS, OPENING.approachEndS, timeS);
  return 1 - approach * smoothstep(CLOSING.retreatEndS, CLOSING.retreatStartS, durationS - timeS);
}

/** Returns the time outside the chase: negative before it, positive after it. */
export function getOverviewTimeS(timeS: number, durationS: number): number {
  return timeS - clamp(timeS, OPENING.approachEndS, durationS - CLOSING.retreatStartS);
}
