import { useEffect, useState } from "react";

import { useIsScreenActive } from "../useIsScreenActive";

const REPLAY_DURATION_MS = 24_000;
const FRAME_INTERVAL_MS = 40;

export type Replay = ReturnType<typeof useReplay>;

/** Moves a cursor along a track at constant speed. `distanceM` is null until it first moves. */
export function useReplay(totalDistanceM: number) {
  const isScreenActive = useIsScreenActive();
  const [distanceM, setDistanceM] = useState<number | null>(null);
  const [isStarted, setIsStarted] = useState(false);
  const isAtEnd = distanceM !== null && distanceM >= totalDistanceM;
  const isPlaying = isStarted && isScreenActive && !isAtEnd;

  useEffect(() => {
    if (!isPlaying) return;
    const stepM = (totalDistanceM * FRAME_INTERVAL_MS) / REPLAY_DURATION_MS;
    const timer = setInterval(
      () => setDistanceM((previousM) => Math.min(totalDistanceM, (previousM ?? 0) + stepM)),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isPlaying, totalDistanceM]);

  return {
    distanceM,
    isPlaying,
    togglePlayback: () => {
      if (isAtEnd) setDistanceM(0);
      setIsStarted(!isPlaying);
    },
    seekTo: (nextDistanceM: number) => {
      setIsStarted(false);
      setDistanceM(nextDistanceM);
    },
  };
}
