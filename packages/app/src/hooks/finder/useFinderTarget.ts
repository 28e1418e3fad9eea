import type { Direction } from "@toposcope/shared/finder";
import type { VisiblePeak } from "@toposcope/shared/panorama";
import { useMemo, useState } from "react";

/** Holds the peak that was chosen in the list. In `rankedPeaks` its label displaces any other. */
export function useFinderTarget(peaks: VisiblePeak[], onSelect?: (direction: Direction) => void) {
  const [targetId, setTargetId] = useState<string | null>(null);
  const target = peaks.find(({ id }) => id === targetId);
  const rankedPeaks = useMemo(
    () => peaks.map((peak) => (peak === target ? { ...peak, importance: Infinity } : peak)),
    [peaks, target],
  );

  function selectTarget(peak: VisiblePeak) {
    setTargetId(peak.id);
    onSelect?.(peak);
  }

  return { target, rankedPeaks, selectTarget, clearTarget: () => setTargetId(null) };
}
