/** Returns the `clockOffsetMs` with which the phone's clock runs on from the ISO 8601 `time`. */
export function getClockOffsetMs(time: string): number {
  return Date.parse(time) - Date.now();
}
