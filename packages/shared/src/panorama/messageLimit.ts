import type { Panorama } from "./types";

/** Leaves room for the envelope of a bridge message within 1 MB. */
const MAX_PANORAMA_BYTES = 950_000;

function getJsonSizeBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Drops the peaks with the least importance for their distance until the panorama fits a message. */
export function limitPanoramaSize(panorama: Panorama): Panorama {
  let excessBytes = getJsonSizeBytes(panorama) - MAX_PANORAMA_BYTES;
  if (excessBytes <= 0) return panorama;

  const keptPeaks = new Set(panorama.peaks);
  const rankedPeaks = [...keptPeaks].sort(
    (a, b) => a.importance / a.distanceM - b.importance / b.distanceM,
  );
  for (const peak of rankedPeaks) {
    if (excessBytes <= 0) break;
    keptPeaks.delete(peak);
    excessBytes -= getJsonSizeBytes(peak);
  }
  return { ...panorama, peaks: [...keptPeaks] };
}
