import { getPlaybackTimeS, type PlaybackClock } from "@toposcope/shared/flyover";
import { useCallback, useEffect, useState } from "react";

import { useIsScreenActive } from "../useIsScreenActive";

const SPEEDS = [1, 2, 0.5];
const DISPLAY_INTERVAL_MS = 100;

export type Playback = ReturnType<typeof usePlayback>;

/** The clock changes only on a command. `usePlaybackTimeS` follows it. */
export function usePlayback(durationS: number) {
  const isScreenActive = useIsScreenActive();
  const [clock, setClock] = useState<PlaybackClock>({ timeS: 0, epochMs: 0, rate: 0 });
  const [speed, setSpeed] = useState(1);
  const isPlaying = clock.rate > 0;

  const setRate = useCallback(
    (rate: number) => {
      const epochMs = Date.now();
      setClock((current) => ({
        timeS: getPlaybackTimeS(current, durationS, epochMs),
        epochMs,
        rate,
      }));
    },
    [durationS],
  );
  const seekTo = useCallback(
    (timeS: number) => setClock({ timeS, epochMs: Date.now(), rate: 0 }),
    [],
  );

  useEffect(() => {
    if (clock.rate === 0) return;
    const timer = setTimeout(
      () => seekTo(durationS),
      ((durationS - clock.timeS) / clock.rate) * 1000,
    );
    return () => clearTimeout(timer);
  }, [clock, durationS, seekTo]);

  useEffect(() => {
    if (isScreenActive) return () => setRate(0);
  }, [isScreenActive, setRate]);

  return {
    clock,
    durationS,
    isPlaying,
    speed,
    seekTo,
    /** Starts playback unless there has been a command. */
    startOnce: () => {
      if (clock.epochMs === 0) setRate(speed);
    },
    togglePlayback: () => {
      if (clock.timeS >= durationS) seekTo(0);
      setRate(isPlaying ? 0 : speed);
    },
    selectNextSpeed: () => {
      const nextSpeed = SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length]!;
      setSpeed(nextSpeed);
      if (isPlaying) setRate(nextSpeed);
    },
  };
}

export function usePlaybackTimeS({ clock, durationS, isPlaying }: Playback): number {
  const [nowMs, setNowMs] = useState(0);

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => setNowMs(Date.now()), DISPLAY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);

  return getPlaybackTimeS(clock, durationS, nowMs);
}
