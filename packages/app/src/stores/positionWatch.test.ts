import type { Clock } from "../services/clock";
import type { LocationService } from "../services/locationService";
import type { Unsubscribe } from "../services/unsubscribe";
import { usePositionStore } from "./positionStore";
import { subscribeToPosition } from "./positionWatch";

const POSITION = { lat: 47.3, lon: 11.4, altitudeM: 2000, accuracyM: 5 };

function buildClock(time: string): Clock {
  return { now: () => new Date(`2027-01-09T${time}Z`) };
}

function buildLocation() {
  const stopWatch = jest.fn();
  const watchPosition = jest.fn<Unsubscribe, Parameters<LocationService["watchPosition"]>>(
    () => stopWatch,
  );
  return { stopWatch, watchPosition, openSettings: () => Promise.resolve() };
}

/** Subscribes for five seconds to a location service whose first watch fails. */
function watchAfterFailure() {
  const location = buildLocation();
  const unsubscribe = subscribeToPosition(location, buildClock("08:00"));
  const [, onError] = location.watchPosition.mock.calls[0]!;
  onError(new Error("Location services are disabled"));
  jest.advanceTimersByTime(5000);
  unsubscribe();
  return location;
}

jest.useFakeTimers();

it("starts one watch for two subscribers", () => {
  const location = buildLocation();

  const unsubscribeFunctions = [1, 2].map(() => subscribeToPosition(location, buildClock("08:00")));
  unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());

  expect(location.watchPosition).toHaveBeenCalledTimes(1);
});

it("stops the watch with the last subscriber", () => {
  const location = buildLocation();
  const unsubscribeFirst = subscribeToPosition(location, buildClock("08:00"));
  const unsubscribeSecond = subscribeToPosition(location, buildClock("08:00"));

  unsubscribeFirst();
  expect(location.stopWatch).toHaveBeenCalledTimes(0);
  unsubscribeSecond();
  expect(location.stopWatch).toHaveBeenCalledTimes(1);
});

it.each([
  ["08:01", POSITION],
  ["08:03", null],
])("resumes at %s, after stopping at 08:00, with the position %j", (time, expectedPosition) => {
  const unsubscribe = subscribeToPosition(buildLocation(), buildClock("08:00"));
  usePositionStore.getState().setPosition(POSITION);
  unsubscribe();

  const unsubscribeAgain = subscribeToPosition(buildLocation(), buildClock(time));
  unsubscribeAgain();

  expect(usePositionStore.getState()).toMatchObject({
    position: expectedPosition,
    lastKnownPosition: POSITION,
  });
});

it("restarts a failed watch once", () => {
  expect(watchAfterFailure().watchPosition).toHaveBeenCalledTimes(2);
});

it("clears the error while the restarted watch waits for its first fix", () => {
  watchAfterFailure();

  expect(usePositionStore.getState().error).toBeNull();
});
