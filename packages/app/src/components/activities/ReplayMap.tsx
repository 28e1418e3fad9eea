import { interpolatePosition, type LatLon } from "@toposcope/shared/geo";
import { getTrackPosition, type TrackSample } from "@toposcope/shared/tracking";
import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Replay } from "../../hooks/activities/useReplay";
import { sizes, spacing } from "../../theme";
import { MapOverlay, MapStatusBanner, useMap } from "../map";
import { ReplayBar } from "./ReplayBar";
import { TrackMap } from "./TrackMap";

/** The share of the remaining way that the camera covers per frame. It evens out switchbacks. */
const FOLLOW_RATIO = 0.06;
const FOLLOW_ZOOM_INCREASE = 0.8;
const ORBIT_STEP_DEG = 0.06;

interface ReplayMapProps {
  samples: TrackSample[];
  replay: Replay;
  bottomPadding: number;
}

/** Leaves room for a back button to the left of the replay bar. */
export function ReplayMap({ samples, replay, bottomPadding }: ReplayMapProps) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isFollowing = replay.isPlaying && !isMotionReduced;
  const barTop = insets.top + spacing.sm;

  return (
    <TrackMap
      samples={samples}
      cursorDistanceM={replay.distanceM ?? 0}
      isCameraControlled={isFollowing}
      padding={{ top: barTop + sizes.mapButton, bottom: bottomPadding }}
    >
      {isFollowing && <FollowCamera target={getTrackPosition(samples, replay.distanceM ?? 0)} />}
      {samples.at(-1)!.distanceM > 0 && (
        <MapOverlay style={[styles.bar, { top: barTop }]}>
          <ReplayBar samples={samples} replay={replay} />
        </MapOverlay>
      )}
      <MapOverlay style={[styles.status, { bottom: bottomPadding + spacing.xl }]}>
        <MapStatusBanner />
      </MapOverlay>
    </TrackMap>
  );
}

/** Moves the camera one step towards `target` each time that changes. */
function FollowCamera({ target }: { target: LatLon }) {
  const map = useMap();
  const [startCamera] = useState(map.getCamera);
  const cameraRef = useRef(startCamera);

  useEffect(() => {
    const { center, zoom, bearingDeg, pitchDeg } = cameraRef.current;
    cameraRef.current = {
      center: interpolatePosition(center, target, FOLLOW_RATIO),
      zoom: zoom + (startCamera.zoom + FOLLOW_ZOOM_INCREASE - zoom) * FOLLOW_RATIO,
      bearingDeg: bearingDeg + ORBIT_STEP_DEG,
      pitchDeg,
    };
    map.jumpTo(cameraRef.current);
  }, [map, startCamera, target]);

  return null;
}

const styles = StyleSheet.create({
  status: { position: "absolute", left: spacing.lg, right: spacing.lg },
  bar: { position: "absolute", left: spacing.lg + sizes.mapButton + spacing.sm, right: spacing.lg },
});
