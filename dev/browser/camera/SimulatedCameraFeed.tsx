import { usePanorama } from "@toposcope/app/src/hooks/finder/usePanorama";
import { usePanoramaImages } from "@toposcope/app/src/hooks/finder/usePanoramaImages";
import { useViewpoint } from "@toposcope/app/src/hooks/finder/useViewpoint";
import { useLayoutSize } from "@toposcope/app/src/hooks/useLayoutSize";
import { useWaitUntil } from "@toposcope/app/src/hooks/useWaitUntil";
import type { CameraFeedProps, CameraFrame } from "@toposcope/app/src/services/cameraFeed";
import { getFocalPx, type Lens } from "@toposcope/shared/finder";
import type { PanoramaImage } from "@toposcope/shared/panorama";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/shallow";

import { useSimulatorStore } from "../../simulator/simulatorStore";
import { getSimulatedPosition } from "../simulatedLocation";
import { getTruePose } from "../simulatedOrientation";
import { drawCameraFrame, drawFog, type DecodedImage } from "./drawCameraFrame";

/** Differs from the app's default, so that labels align only when the measurement is applied. */
const FOCAL_LENGTH_35MM = 24;
const AZIMUTH_STEP_DEG = 15;
const IMAGE_RANGE_DEG = 45;
/** Sectors arrive nearest first, and this many cover the screen at any roll. */
const MIN_SECTOR_COUNT = 6;

const decodedImages = new WeakMap<PanoramaImage, DecodedImage>();

async function decodeImage(image: PanoramaImage): Promise<DecodedImage> {
  const cached = decodedImages.get(image);
  if (cached) return cached;

  const decoded = { bounds: image.bounds, element: new Image() };
  decoded.element.src = image.uri;
  await decoded.element.decode();
  decodedImages.set(image, decoded);
  return decoded;
}

function useSurroundings(isFoggy: boolean, onError: (error: Error) => void): DecodedImage[] {
  const position = useSimulatorStore(useShallow(getSimulatedPosition));
  const azimuthDeg = useSimulatorStore(
    (state) => Math.round(getTruePose(state).azimuthDeg / AZIMUTH_STEP_DEG) * AZIMUTH_STEP_DEG,
  );
  const { panorama } = usePanorama(useViewpoint(position));
  const rangeDeg = isFoggy ? 0 : IMAGE_RANGE_DEG;
  const images = usePanoramaImages(panorama, azimuthDeg, rangeDeg, onError);
  const [decoded, setDecoded] = useState<DecodedImage[]>([]);

  useEffect(() => {
    Promise.all(images.map(decodeImage)).then(setDecoded, onError);
  }, [images, onError]);

  return decoded;
}

function encodeFrame(source: HTMLCanvasElement, height: number): CameraFrame {
  const width = Math.round((height * source.width) / source.height);
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  canvas.getContext("2d")?.drawImage(source, 0, 0, width, height);
  return { width, height, jpegBase64: canvas.toDataURL("image/jpeg").split(",")[1]! };
}

/** Shows the product's own terrain rendering from the simulated phone's true position and pose. */
export function SimulatedCameraFeed({ ref, onFocalLength, onError }: CameraFeedProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [size, handleLayout] = useLayoutSize();
  const isFoggy = useSimulatorStore((state) => state.isFoggy);
  const images = useSurroundings(isFoggy, onError);
  const pose = useSimulatorStore(useShallow(getTruePose));
  const width = Math.round(size.width * window.devicePixelRatio);
  const height = Math.round(size.height * window.devicePixelRatio);
  const sectorCount = new Set(images.map(({ bounds }) => bounds.startAzimuthDeg)).size;
  const waitUntilReady = useWaitUntil(isFoggy || sectorCount >= MIN_SECTOR_COUNT);

  useImperativeHandle(ref, () => ({
    async captureFrame({ heightPx }) {
      await waitUntilReady();
      if (!canvasRef.current) throw new Error("The camera was unmounted before the capture");
      return encodeFrame(canvasRef.current, heightPx);
    },
  }));

  useEffect(() => {
    onFocalLength?.(FOCAL_LENGTH_35MM);
  }, [onFocalLength]);

  useEffect(() => {
    const context = canvasRef.current?.getContext("2d");
    if (!context) return;
    const focalPx = getFocalPx({ width, height }, FOCAL_LENGTH_35MM);
    const lens: Lens = { width, height, focalPx, projection: "perspective" };
    if (isFoggy) drawFog(context, lens);
    else drawCameraFrame(context, images, pose, lens);
  }, [height, images, isFoggy, pose, width]);

  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill} testID="simulated-camera">
      <canvas
        ref={canvasRef}
        width={width}
        height={height}
        style={size}
        data-sector-count={sectorCount}
      />
    </View>
  );
}
