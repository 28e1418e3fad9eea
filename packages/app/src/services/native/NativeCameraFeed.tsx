import { CameraView } from "expo-camera";
import { File } from "expo-file-system";
import { useRef } from "react";
import { StyleSheet } from "react-native";

import type { CameraFeedProps } from "../cameraFeed";
import { parseFocalLength35mm } from "./exifFocalLength";

export function NativeCameraFeed({ onFocalLength, onError }: CameraFeedProps) {
  const cameraRef = useRef<CameraView>(null);

  function handleCameraReady() {
    if (!onFocalLength || !cameraRef.current) return;
    // After a failure the default focal length applies, and the next start measures again.
    measureFocalLength35mm(cameraRef.current).then(onFocalLength, (error) =>
      console.warn("Focal length measurement failed", error),
    );
  }

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      animateShutter={false}
      onCameraReady={handleCameraReady}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** expo-camera has no field-of-view API, so this reads the EXIF data of a discarded picture. */
async function measureFocalLength35mm(camera: CameraView): Promise<number> {
  const picture = await camera.takePictureAsync({ exif: true, shutterSound: false, quality: 0 });
  new File(picture.uri).delete();
  return parseFocalLength35mm(picture.exif);
}
