import type { ActivityType } from "@toposcope/shared/tracking";

import type { RecordingStatus } from "../../tracking/recording";
import type { IconName } from "../ui";

export const ACTIVITY_ICONS: Record<ActivityType, IconName> = {
  hike: "walk",
  ski: "snow",
  climb: "trending-up",
  bike: "bicycle",
  other: "compass-outline",
};

export const STATUS_STYLES = {
  recording: { tone: "danger", icon: "ellipse" },
  waitingForGps: { tone: "info", icon: "locate" },
  autoPaused: { tone: "warning", icon: "pause" },
  paused: { tone: "warning", icon: "pause" },
} as const satisfies Record<RecordingStatus, { tone: string; icon: IconName }>;
