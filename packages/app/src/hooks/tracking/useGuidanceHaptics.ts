import { useEffect } from "react";

import { useServices } from "../../providers/ServicesContext";
import { getRecordingGuidance } from "../../tracking/recording";
import { useTracking } from "./useTracking";

/** Marks passing a waypoint and leaving the route, on every screen. */
export function useGuidanceHaptics(): void {
  const { haptics } = useServices();
  const { recorder } = useTracking();

  useEffect(
    () =>
      recorder.store.subscribe((...snapshots) => {
        const [current, previous] = snapshots.map(
          ({ recording }) => recording && getRecordingGuidance(recording),
        );
        if (!current || previous?.kind !== "onRoute") return;
        const hasPassedWaypoint =
          current.kind === "onRoute" && current.waypoint.number > previous.waypoint.number;
        if (hasPassedWaypoint || current.kind === "arrived") haptics.playEffect("success");
        if (current.kind === "offRoute") haptics.playEffect("warning");
      }),
    [haptics, recorder],
  );
}
