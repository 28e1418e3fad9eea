import { useMutation } from "@tanstack/react-query";
import { getUprightRotationDeg, type Pose } from "@toposcope/shared/finder";
import { buildDatedFileName } from "@toposcope/shared/gpx";
import { useState, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { useDerivedValue, useSharedValue, type DerivedValue } from "react-native-reanimated";

import { useServices } from "../../providers/ServicesContext";
import type { CameraFeedHandle, CameraFrame } from "../../services/cameraFeed";
import { showSnackbar } from "../../stores/snackbarStore";
import { useCoverage } from "../useCoverage";

const PHOTO_HEIGHT_PX = 2400;

/** What the scene shows in addition while it is captured. */
export interface PhotoLayers {
  /** A still in place of the camera's preview. Undefined for the panorama. */
  frame: CameraFrame | undefined;
  attributions: string[];
  onDisplay: () => void;
  onError: (error: Error) => void;
}

interface LabelledPhotoOptions {
  sceneRef: RefObject<View | null>;
  cameraRef: RefObject<CameraFeedHandle | null>;
  livePose: DerivedValue<Pose>;
}

/** Shares the scene as a picture. The returned `pose` holds still during a capture. */
export function useLabelledPhoto({ sceneRef, cameraRef, livePose }: LabelledPhotoOptions) {
  const { t } = useTranslation();
  const { captureView, clock, files, haptics } = useServices();
  const attributions = useCoverage().data?.attributions ?? [];
  const [layers, setLayers] = useState<PhotoLayers | null>(null);
  const frozenPose = useSharedValue<Pose | null>(null);
  const pose = useDerivedValue(() => frozenPose.get() ?? livePose.get());

  async function captureScene(): Promise<string> {
    const capturePose = livePose.get();
    frozenPose.set(capturePose);
    try {
      const frame = await cameraRef.current?.captureFrame({
        heightPx: PHOTO_HEIGHT_PX,
        rollDeg: capturePose.rollDeg,
      });
      await new Promise<void>((onDisplay, onError) =>
        setLayers({ frame, attributions, onDisplay, onError }),
      );
      await new Promise(requestAnimationFrame);
      if (!sceneRef.current) throw new Error("The scene was unmounted before the capture");
      return await captureView(sceneRef.current, getUprightRotationDeg(capturePose));
    } finally {
      setLayers(null);
      frozenPose.set(null);
    }
  }

  const { mutate: sharePhoto, isPending: isSharing } = useMutation({
    async mutationFn(name: string) {
      haptics.playEffect("impact");
      const fileName = buildDatedFileName(name, clock.now(), "jpg");
      await files.shareFile({ fileName, mimeType: "image/jpeg", uri: await captureScene() });
    },
    onError: () => showSnackbar({ message: t("finder.photo.failed") }),
  });

  return { pose, layers, isSharing, sharePhoto };
}
