import type { View } from "react-native";

/**
 * Resolves to the URI of a JPEG of `view`, rotated clockwise by a multiple of 90°. A live camera
 * preview is not captured.
 */
export type CaptureView = (view: View, rotationDeg: number) => Promise<string>;
