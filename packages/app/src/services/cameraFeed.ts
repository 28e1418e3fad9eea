/** The main camera of most phones. */
export const DEFAULT_FOCAL_LENGTH_35MM = 26;

/** The rear camera's picture, centre-cropped to fill its parent. It runs while it is mounted. */
export interface CameraFeedProps {
  /** When set, the feed measures its 35 mm equivalent focal length once it has started. */
  onFocalLength?: (focalLength35mm: number) => void;
  onError: (error: Error) => void;
}
