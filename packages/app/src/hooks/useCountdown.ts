import { useEffect, useState } from "react";

import { useServices } from "../providers/ServicesContext";

/** Counts whole seconds down from mounting. It reads the clock, so time in the mail app counts. */
export function useCountdown(durationS: number) {
  const { clock } = useServices();
  const [startedAt, setStartedAt] = useState(clock.now);
  const [remainingS, setRemainingS] = useState(durationS);

  useEffect(() => {
    const interval = setInterval(() => {
      const elapsedS = Math.round((clock.now().getTime() - startedAt.getTime()) / 1000);
      setRemainingS(Math.max(0, durationS - elapsedS));
    }, 1000);
    return () => clearInterval(interval);
  }, [clock, durationS, startedAt]);

  function restartCountdown() {
    setStartedAt(clock.now());
    setRemainingS(durationS);
  }

  return { remainingS, restartCountdown };
}
