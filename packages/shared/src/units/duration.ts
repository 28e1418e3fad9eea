import { createQuantity, type Quantity } from "./quantity";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Rounds to minutes: "45 min", "3:10 h". */
export function formatDuration(durationS: number): Quantity {
  const minutes = Math.round(durationS / 60);
  if (minutes < 60) return createQuantity(String(minutes), "min");
  return createQuantity(`${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`, "h");
}

/** Formats a running timer: "0:04:09", "26:38:14". */
export function formatElapsedTime(durationS: number): string {
  const seconds = Math.floor(durationS);
  const minutes = Math.floor(seconds / 60);
  return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}:${padTwoDigits(seconds % 60)}`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}
