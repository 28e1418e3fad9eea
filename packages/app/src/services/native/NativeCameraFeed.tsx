import { createTaskQueue } from "@toposcope/shared/taskQueue";
import { CameraView } from "expo-camera";
import { File } from "expo-file-system";
import { useImperativeHandle, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { useWaitUntil } from "../../hooks/useWaitUntil";
import type { CameraFeedProps, CameraFrame } from "../cameraFeed";
import { convertToJpeg } from "./convertToJpeg";
import { parseFocalLength35mm } from "./exifFocalLength";

export function NativeCameraFeed({ ref, onFocalLength, onError }: CameraFeedProps) {
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const waitUntilReady = useWaitUntil(isReady);
  // iOS rejects a capture during another, as when a photo coincides with the automatic alignment.
  const [enqueueCapture] = useState(createTaskQueue);

  useImperativeHandle(ref, () => ({
    captureFrame: ({ heightPx, rollDeg }) =>
      enqueueCapture(async () => {
        await waitUntilReady();
        if (!cameraRef.current) throw new Error("The camera was unmounted before the capture");
        return takeFrame(cameraRef.current, heightPx, rollDeg);
      }),
  }));

  // The camera takes one picture at a time, so captures wait for the measurement.
  async function prepareCamera() {
    if (onFocalLength && cameraRef.current) {
      // After a failure the default focal length applies, and the next start measures again.
      await measureFocalLength35mm(cameraRef.current).then(onFocalLength, (error) =>
        console.warn("Focal length measurement failed", error),
      );
    }
    setIsReady(true);
  }

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      animateShutter={false}
      onCameraReady={() => void prepareCamera()}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}

async function takeFrame(
  camera: CameraView,
  heightPx: number,
  rollDeg: number,
): Promise<CameraFrame> {
  const picture = await camera.takePictureAsync({ shutterSound: false });
  // The system turns the picture of a phone on its side upright, while the screen stays portrait.
  const rotationDeg = picture.width > picture.height ? -90 * Math.sign(rollDeg) : 0;
  const { uri, width, height } = await convertToJpeg(picture.uri, { rotationDeg, heightPx });
  const file = new File(uri);
  return { width, height, jpegBase64: await file.base64().finally(() => file.delete()) };
}

/** expo-camera has no field-of-view API, so this reads the EXIF data of a discarded picture. */
async function measureFocalLength35mm(camera: CameraView): Promise<number> {
  const picture = await camera.takePictureAsync({ exif: true, shutterSound: false, quality: 0 });
  new File(picture.uri).delete();
  return parseFocalLength35mm(picture.exif);
}
