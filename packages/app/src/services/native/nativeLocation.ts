import * as Location from "expo-location";
import { Linking, Platform } from "react-native";

import type { LocationService, Position } from "../locationService";
import { toSeaLevelAltitudeM } from "./seaLevelAltitude";

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 5,
  timeInterval: 2000,
  // Android's dialog sends the app to the background, which restarts the watch and the dialog.
  mayShowUserSettingsDialog: false,
};

export const nativeLocation: LocationService = {
  watchPosition(onPosition, onError) {
    const pendingSubscription = startWatch(onPosition, onError).catch(onError);
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  },
  openSettings: () =>
    Platform.OS === "android"
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings(),
};

async function startWatch(
  onPosition: (position: Position) => void,
  onError: (error: Error) => void,
): Promise<Location.LocationSubscription> {
  if (!(await Location.hasServicesEnabledAsync())) {
    throw new Error("Location services are disabled");
  }
  return Location.watchPositionAsync(
    WATCH_OPTIONS,
    (location) => onPosition(toPosition(location)),
    (reason) => onError(new Error(reason)),
  );
}

function toPosition({ coords }: Location.LocationObject): Position {
  const point = { lat: coords.latitude, lon: coords.longitude };
  const { altitude, altitudeAccuracy } = coords;
  // A fix without altitude reports 0 m with a vertical accuracy that is not positive.
  const hasAltitude = altitude !== null && (altitudeAccuracy ?? 0) > 0;

  return {
    ...point,
    altitudeM: hasAltitude ? toSeaLevelAltitudeM(point, altitude) : null,
    accuracyM: coords.accuracy,
  };
}
