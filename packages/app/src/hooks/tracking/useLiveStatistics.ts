import { focusManager } from "@tanstack/react-query";
import { getLiveTotals } from "@toposcope/shared/tracking";
import { useEffect, useReducer } from "react";

import { useServices } from "../../providers/ServicesContext";
import { getRecordingStatus, type Recording } from "../../tracking/recording";

const TICK_INTERVAL_MS = 1000;

/** Returns the status and totals at the current time, and renders the caller every second. */
export function useLiveStatistics(recording: Recording) {
  const nowMs = useServices().clock.now().getTime();
  const [, requestRender] = useReducer((tickCount: number) => tickCount + 1, 0);

  useEffect(() => {
    if (recording.isPaused) return;
    const timer = setInterval(() => focusManager.isFocused() && requestRender(), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recording.isPaused]);

  return {
    nowMs,
    status: getRecordingStatus(recording, nowMs),
    totals: getLiveTotals(recording.state.statistics, nowMs),
  };
}
