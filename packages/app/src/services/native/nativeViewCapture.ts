import { captureRef } from "react-native-view-shot";

import type { CaptureView } from "../viewCapture";
import { convertToJpeg } from "./convertToJpeg";

export const captureNativeView: CaptureView = async (view, rotationDeg) => {
  const location = await captureRef(view, { format: "jpg", quality: 1 });
  // iOS returns a path, and Android a URI.
  const uri = location.startsWith("/") ? `file://${location}` : location;
  return (await convertToJpeg(uri, { rotationDeg })).uri;
};
