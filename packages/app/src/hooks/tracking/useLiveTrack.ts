import { useEffect, useState } from "react";

import { listFixes } from "../../db/user/fixes";
import { useAppData } from "../../providers/AppDataContext";
import { EMPTY_LIVE_TRACK, extendLiveTrack, type LiveTrack } from "../../tracking/liveTrack";
import type { Recording } from "../../tracking/recording";
import { useIsScreenActive } from "../useIsScreenActive";

/** Reads each fix of the recording once, and none while the screen is inactive. */
export function useLiveTrack(recording: Recording | null): LiveTrack {
  const { userDatabase } = useAppData();
  const isScreenActive = useIsScreenActive();
  const activityId = recording?.activityId;
  const [loaded, setLoaded] = useState({ activityId, track: EMPTY_LIVE_TRACK });
  const track = loaded.activityId === activityId ? loaded.track : EMPTY_LIVE_TRACK;
  // Stays true while fixes arrive during a long read, so that reads never overlap.
  const isBehind = track.fixCount < (recording?.state.fixCount ?? 0);

  useEffect(() => {
    if (!activityId || !isBehind || !isScreenActive) return;
    listFixes(userDatabase, activityId, { firstIndex: track.fixCount }).then(
      (fixes) => setLoaded({ activityId, track: extendLiveTrack(track, fixes) }),
      (error) => console.warn(`Failed to read the fixes of activity ${activityId}`, error),
    );
  }, [activityId, isBehind, isScreenActive, track, userDatabase]);

  return track;
}
