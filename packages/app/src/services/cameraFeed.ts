import type { Size } from "@toposcope/shared/finder";
import type { Ref } from "react";

/** The main camera of most phones. */
export const DEFAULT_FOCAL_LENGTH_35MM = 26;

/** A picture in the screen's orientation. It can be wider than the preview, which crops it. */
export interface CameraFrame extends Size {
  jpegBase64: string;
}

export interface CameraFeedHandle {
  /** Waits for the camera to start. `rollDeg` is the phone's. No file remains. */
  captureFrame: (options: { heightPx: number; rollDeg: number }) => Promise<CameraFrame>;
}

/** The rear camera's picture, centre-cropped to fill its parent. It runs while it is mounted. */
export interface CameraFeedProps {
  ref?: Ref<CameraFeedHandle>;
  /** When set, the feed measures its 35 mm equivalent focal length once it has started. */
  onFocalLength?: (focalLength35mm: number) => void;
  onError: (error: Error) => void;
}
