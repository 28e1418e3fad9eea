import type { Clock } from "../services/clock";
import type { LocationService } from "../services/locationService";
import type { Unsubscribe } from "../services/unsubscribe";
import { usePositionStore } from "./positionStore";

/** After a longer interval without a watch, the stored fix no longer counts as the position. */
const MAX_UNWATCHED_INTERVAL_MS = 2 * 60_000;
/** Location services can be switched on from a system overlay, while the app stays active. */
const RETRY_INTERVAL_MS = 1000;

let subscriberCount = 0;
let stopWatch: Unsubscribe | undefined;
let stoppedAtMs = Infinity;

/** Keeps `usePositionStore` current. All subscribers share one watch of the location service. */
export function subscribeToPosition(location: LocationService, clock: Clock): Unsubscribe {
  subscriberCount += 1;
  if (subscriberCount === 1) startWatch(location, clock);

  return () => {
    subscriberCount -= 1;
    if (subscriberCount > 0) return;
    stopWatch?.();
    stoppedAtMs = clock.now().getTime();
  };
}

function startWatch(location: LocationService, clock: Clock): void {
  if (clock.now().getTime() - stoppedAtMs > MAX_UNWATCHED_INTERVAL_MS) {
    usePositionStore.setState({ position: null });
  }
  watchWithRetry(location);
}

function watchWithRetry(location: LocationService): void {
  const { setPosition, setError } = usePositionStore.getState();
  let hasFailed = false;
  const unsubscribe = location.watchPosition(setPosition, (error) => {
    hasFailed = true;
    setError(error);
  });
  const timerId = setInterval(() => {
    if (hasFailed) {
      stopWatch?.();
      watchWithRetry(location);
    } else if (usePositionStore.getState().error) {
      // The first fix can take a minute, during which the previous watch's error would mislead.
      usePositionStore.setState({ error: null });
    }
  }, RETRY_INTERVAL_MS);

  stopWatch = () => {
    clearInterval(timerId);
    unsubscribe();
  };
}
