import type { Location } from "react-native-background-geolocation";

import type { DeviceFix } from "../backgroundLocationService";
import { toSeaLevelAltitudeM } from "./seaLevelAltitude";

type RecordedLocation = Pick<Location, "uuid" | "timestamp" | "coords" | "mock">;

export function toDeviceFix({ uuid, timestamp, coords, mock }: RecordedLocation): DeviceFix {
  const point = { lat: coords.latitude, lon: coords.longitude };
  const { altitude, altitude_accuracy: altitudeAccuracyM = 0 } = coords;
  // A negative accuracy marks an unavailable altitude.
  const hasAltitude = typeof altitude === "number" && altitudeAccuracyM >= 0;

  return {
    ...point,
    id: uuid,
    ele: hasAltitude ? toSeaLevelAltitudeM(point, altitude) : null,
    t: new Date(timestamp).getTime(),
    acc: coords.accuracy,
    isMock: mock === true,
  };
}
