import { getDistanceM, type LatLon } from "../geo";
import { MIN_LINE_SPACING_M, thinPoints, type ElevationSample } from "../route";
import { interpolatePath } from "../route/path";
import { getSlopeDistanceM, splitIntoSegments, type TrackFix } from "./fix";

/** Enough for a map, a chart and a flyover. */
const TRACK_SAMPLE_COUNT = 3000;

export interface TrackSample extends ElevationSample {
  segmentIndex: number;
  timeMs: number;
}

/** Keeps both ends of each segment, and between them fixes at least `spacingM` apart. */
export function thinFixes(fixes: readonly TrackFix[], spacingM = MIN_LINE_SPACING_M): TrackFix[] {
  return splitIntoSegments(fixes).flatMap((segment) =>
    thinPoints(segment, spacingM, getSlopeDistanceM),
  );
}

/** Reduces a track to about `sampleCount` samples, whose distances end at `totalDistanceM`. */
export function sampleTrack(
  fixes: readonly TrackFix[],
  totalDistanceM: number,
  sampleCount = TRACK_SAMPLE_COUNT,
): TrackSample[] {
  const spacingM = Math.max(MIN_LINE_SPACING_M, totalDistanceM / sampleCount);
  let distanceM = 0;
  const samples = thinFixes(fixes, spacingM).map((fix, index, keptFixes): TrackSample => {
    const { lat, lon, segmentIndex } = fix;
    const previous = keptFixes[index - 1];
    if (previous?.segmentIndex === segmentIndex) distanceM += getDistanceM(previous, fix);
    return { lat, lon, segmentIndex, distanceM, elevationM: fix.ele, timeMs: fix.t };
  });
  const scale = distanceM > 0 ? totalDistanceM / distanceM : 0;
  return samples.map((sample) => ({ ...sample, distanceM: sample.distanceM * scale }));
}

/** Interpolates within a segment, and never across a pause. `samples` must not be empty. */
export function getTrackPosition(samples: ElevationSample[], distanceM: number): LatLon {
  const { lat, lon } = interpolatePath(samples, distanceM);
  return { lat, lon };
}

/** Returns the coordinates of each segment. */
export function toLines(points: readonly (TrackFix | TrackSample)[]): LatLon[][] {
  return splitIntoSegments(points).map((segment) => segment.map(({ lat, lon }) => ({ lat, lon })));
}
