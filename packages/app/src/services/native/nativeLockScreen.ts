import { createURL } from "expo-linking";
import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";

import { i18n } from "../../i18n";
import type { LockScreenService, LockScreenStatus } from "../lockScreenService";
import { recordingLiveActivity } from "./recordingLiveActivity";

/** Each identifies a notification, which a later one replaces, and its Android channel. */
const STATUS_ID = "recording-status";
const ALERT_ID = "recording-alert";

Notifications.setNotificationHandler({
  handleNotification: ({ request }) =>
    Promise.resolve({
      shouldShowList: true,
      shouldShowBanner: request.identifier === ALERT_ID,
      shouldPlaySound: request.identifier === ALERT_ID,
      shouldSetBadge: false,
    }),
});

export const nativeLockScreen: LockScreenService = {
  async showStatus(status) {
    const notification = presentNotification(STATUS_ID, {
      title: status.title,
      body: status.body,
      sound: false,
      sticky: true,
      autoDismiss: false,
      interruptionLevel: "passive",
    });
    await Promise.all([notification, updateLiveActivity(status)]);
  },
  async clearStatus() {
    await Promise.all([
      Notifications.dismissNotificationAsync(STATUS_ID),
      ...recordingLiveActivity.getInstances().map((instance) => instance.end("immediate")),
    ]);
  },
  showAlert: (alert) => presentNotification(ALERT_ID, { ...alert, sound: true }),
  clearAlert: () => Notifications.dismissNotificationAsync(ALERT_ID),
};

export async function requestNotificationPermission() {
  // Android 13 shows the prompt only once the app has a channel.
  await createChannels();
  return Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

async function presentNotification(id: string, content: Notifications.NotificationContentInput) {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await createChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content,
    trigger: { channelId: id },
  });
}

/** Creating a channel that exists changes nothing. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(STATUS_ID, {
    name: i18n.t("tracking.notification.statusChannel"),
    // A lock screen can hide notifications of lower importance.
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
  await Notifications.setNotificationChannelAsync(ALERT_ID, {
    name: i18n.t("tracking.notification.alertChannel"),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

/** iOS ends a Live Activity after eight hours, and starts one only in the foreground. */
async function updateLiveActivity(status: LockScreenStatus): Promise<void> {
  if (Platform.OS !== "ios") return;
  const [instance] = recordingLiveActivity.getInstances();
  if (instance) return instance.update(status);
  if (AppState.currentState !== "active") return;
  try {
    recordingLiveActivity.start(status, createURL("/track"));
  } catch {
    // The user has turned Live Activities off. The notification shows the same status.
  }
}
