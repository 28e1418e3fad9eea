import { useEffect } from "react";

import { useGuidanceHaptics } from "../../hooks/tracking/useGuidanceHaptics";
import { useSummitChecks } from "../../hooks/tracking/useSummitChecks";
import { useTracking } from "../../hooks/tracking/useTracking";
import { useServices } from "../../providers/ServicesContext";

/** Connects the recorder to the location service. Mount it above the router's error boundary. */
export function TrackingMonitor() {
  const { backgroundLocation } = useServices();
  const { recorder, processFix } = useTracking();
  useGuidanceHaptics();
  useSummitChecks();

  useEffect(() => {
    const unsubscribe = backgroundLocation.subscribe((fix) => void processFix(fix));
    void recorder.recover();
    return unsubscribe;
  }, [backgroundLocation, processFix, recorder]);

  return null;
}
