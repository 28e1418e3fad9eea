import { getDistanceM, type LatLon } from "../geo";
import type { ElevationSample } from "../route";
import { interpolatePath } from "../route/path";
import { getSlopeDistanceM, splitIntoSegments, type TrackFix } from "./fix";

const MIN_SAMPLE_SPACING_M = 5;

export interface TrackSample extends ElevationSample {
  segmentIndex: number;
  timeMs: number;
}

/** Keeps both ends of each segment, and between them fixes at least `spacingM` apart. */
export function thinFixes(fixes: readonly TrackFix[], spacingM = MIN_SAMPLE_SPACING_M): TrackFix[] {
  return splitIntoSegments(fixes).flatMap((segment) => {
    let lastKept = segment[0]!;
    return segment.filter((fix, index) => {
      const isEnd = index === 0 || index === segment.length - 1;
      if (!isEnd && getSlopeDistanceM(lastKept, fix) < spacingM) return false;
      lastKept = fix;
      return true;
    });
  });
}

/** Reduces a track to about `sampleCount` samples, whose distances end at `totalDistanceM`. */
export function sampleTrack(
  fixes: readonly TrackFix[],
  totalDistanceM: number,
  sampleCount: number,
): TrackSample[] {
  const spacingM = Math.max(MIN_SAMPLE_SPACING_M, totalDistanceM / sampleCount);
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
