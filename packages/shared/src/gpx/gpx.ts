import type { LatLon } from "../geo";

export const GPX_MIME_TYPE = "application/gpx+xml";
export const MAX_GPX_SIZE_BYTES = 50e6;

export interface GpxPoint extends LatLon {
  elevationM: number | null;
  /** Milliseconds since the Unix epoch. */
  timeMs: number | null;
}

export interface Gpx {
  name: string | null;
  segments: GpxPoint[][];
}

export type GpxErrorCode =
  "tooLarge" | "notGpx" | "truncated" | "malformed" | "invalidPoint" | "noPoints" | "noTimes";

export class GpxError extends Error {
  override name = "GpxError";

  constructor(
    readonly code: GpxErrorCode,
    message: string,
    /** Where a "malformed" or "invalidPoint" error was found. */
    readonly lineNumber = 1,
  ) {
    super(message);
  }
}
