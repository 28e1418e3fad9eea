import type { LatLon } from "@toposcope/shared/geo";
import { thinFixes, toLines, type TrackFix } from "@toposcope/shared/tracking";

/** About 1 km of walking. */
const MAX_TAIL_LENGTH = 200;

/** A growing track, split so that a new fix changes only the short `tail`. */
export interface LiveTrack {
  fixCount: number;
  completedLines: LatLon[][];
  tail: TrackFix[];
}

export const EMPTY_LIVE_TRACK: LiveTrack = { fixCount: 0, completedLines: [], tail: [] };

export function extendLiveTrack(track: LiveTrack, newFixes: TrackFix[]): LiveTrack {
  const fixCount = track.fixCount + newFixes.length;
  const tail = thinFixes([...track.tail, ...newFixes]);
  if (tail.length <= MAX_TAIL_LENGTH) return { ...track, fixCount, tail };

  const completedLines = [...track.completedLines, ...toLines(tail)];
  return { fixCount, completedLines, tail: tail.slice(-1) };
}
