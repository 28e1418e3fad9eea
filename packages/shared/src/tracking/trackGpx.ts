import { GpxError, readGpx, writeGpx, type GpxPoint } from "../gpx";
import { splitIntoSegments, type ActivityType, type TrackFix } from "./fix";
import { computeTotals, type TrackTotals } from "./statistics";

/** GPX has no accuracy, so the statistics assume that of a receiver under open sky. */
const IMPORTED_ACCURACY_M = 5;

export interface ImportedTrack {
  name: string | null;
  fixes: TrackFix[];
  /** The totals of every other activity type follow from these. */
  skiTotals: TrackTotals;
}

/** Keeps every point of the file. Throws a `GpxError`. */
export function readTrackGpx(text: string): ImportedTrack {
  const { name, segments } = readGpx(text);
  const fixes = toTrackFixes(segments);
  return { name, fixes, skiTotals: computeTotals("ski", splitIntoSegments(fixes)) };
}

export function getImportedTotals({ skiTotals }: ImportedTrack, type: ActivityType): TrackTotals {
  if (type === "ski") return skiTotals;
  const ascentM = skiTotals.ascentM + skiTotals.liftAscentM;
  return { ...skiTotals, ascentM, liftAscentM: 0, runCount: 0 };
}

/** Within a segment, a missing or decreasing time is replaced by the preceding one. */
function toTrackFixes(segments: GpxPoint[][]): TrackFix[] {
  const startTimeMs = findFirstTimeMs(segments.flat());
  if (startTimeMs === null) throw new GpxError("noTimes", "No point of the file has a <time>");

  let t = startTimeMs;
  return segments.flatMap((points, segmentIndex) => {
    t = findFirstTimeMs(points) ?? t;
    return points.map(({ lat, lon, elevationM, timeMs }) => {
      t = Math.max(t, timeMs ?? t);
      return { lat, lon, ele: elevationM, t, acc: IMPORTED_ACCURACY_M, segmentIndex };
    });
  });
}

function findFirstTimeMs(points: GpxPoint[]): number | null {
  return points.find(({ timeMs }) => timeMs !== null)?.timeMs ?? null;
}

/** Writes one <trkseg> per segment. */
export function writeTrackGpx(name: string, fixes: TrackFix[]): string {
  const segments = splitIntoSegments(fixes).map((segment) =>
    segment.map(({ lat, lon, ele, t }) => ({ lat, lon, elevationM: ele, timeMs: t })),
  );
  return writeGpx({ name, segments });
}
