import { useEffect, useState } from "react";

import { useServices } from "../providers/ServicesContext";

const UPDATE_INTERVAL_MS = 15_000;

/** The current time, for text that is exact to the minute. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const timerId = setInterval(() => setNow(clock.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [clock]);

  return now;
}
