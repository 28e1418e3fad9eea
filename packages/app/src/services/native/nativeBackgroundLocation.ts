import BackgroundGeolocation, {
  type Config,
  type Location,
  type State,
} from "react-native-background-geolocation";

import { i18n } from "../../i18n";
import type { BackgroundLocationService, DeviceFix } from "../backgroundLocationService";
import { toDeviceFix } from "./deviceFix";

const CONFIG: Config = {
  geolocation: {
    desiredAccuracy: BackgroundGeolocation.DesiredAccuracy.High,
    activityType: BackgroundGeolocation.ActivityType.Fitness,
    // Android applies locationUpdateInterval only when distanceFilter is 0.
    distanceFilter: 0,
    locationUpdateInterval: 1000,
    allowIdenticalLocations: true,
    disableElasticity: true,
    pausesLocationUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    // The app requests permissions itself, and records with either kind.
    locationAuthorizationRequest: "Any",
    disableLocationAuthorizationAlert: true,
    // The recorder filters. It needs even inaccurate fixes, which update the lock screen.
    filter: {
      policy: BackgroundGeolocation.LocationFilterPolicy.PassThrough,
      useKalman: false,
      trackingAccuracyThreshold: 500,
    },
  },
  // Stop detection would switch GPS off during a rest, and lose the next 200 m on iOS.
  activity: { disableStopDetection: true, disableMotionActivityUpdates: true },
  app: {
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
    // Android requires this one. The minimum priority keeps it off the lock screen.
    notification: {
      priority: BackgroundGeolocation.NotificationPriority.Min,
      channelName: i18n.t("tracking.notification.serviceChannel"),
      text: i18n.t("tracking.notification.serviceText"),
      smallIcon: "drawable/notification_icon",
    },
  },
  persistence: { maxDaysToPersist: 365, disableProviderChangeRecord: true },
};

export const nativeBackgroundLocation: BackgroundLocationService = {
  async prepare() {
    void enterMovingState(await BackgroundGeolocation.ready(CONFIG));
  },
  async start() {
    void enterMovingState(await BackgroundGeolocation.start());
  },
  async stop() {
    await BackgroundGeolocation.stop();
  },
  subscribe(onFix) {
    const subscription = BackgroundGeolocation.onLocation(
      (location) => {
        if (!location.sample) onFix(toDeviceFix(location));
      },
      // Without this callback, the library passes errors to the first one.
      (errorCode) => console.warn(`Location error ${errorCode}`),
    );
    return () => subscription.remove();
  },
  async readStoredFixes(limit) {
    const order = BackgroundGeolocation.logger.ORDER_ASC;
    const locations = await BackgroundGeolocation.getLocations({ limit, order });
    return (locations as Location[]).map(toDeviceFix);
  },
  async deleteStoredFixes(ids) {
    // destroyLocations would also delete fixes that arrived after the read.
    for (const id of ids) await BackgroundGeolocation.destroyLocation(id);
  },
};

/** Handles fixes on Android after the interface is closed. Call it from the entry file. */
export function registerHeadlessTask(processFix: (fix: DeviceFix) => Promise<void>): void {
  BackgroundGeolocation.registerHeadlessTask(async ({ name, params }) => {
    if (name === "boot") await enterMovingState(await BackgroundGeolocation.getState());
    if (name === "location" && !params.sample) await processFix(toDeviceFix(params as Location));
  });
}

/** The library starts in its stationary state, with GPS off. The change can wait for a fix. */
async function enterMovingState({ enabled, isMoving }: State): Promise<void> {
  if (!enabled || isMoving) return;
  await BackgroundGeolocation.changePace(true).catch((error: unknown) =>
    console.warn("changePace(true) failed", error),
  );
}
