import type { LatLon } from "@toposcope/shared/geo";
import type { VisiblePeak } from "@toposcope/shared/panorama";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { useDevicePose } from "../../hooks/finder/useDevicePose";
import { useFinderLayout } from "../../hooks/finder/useFinderLayout";
import type { FinderModeControl } from "../../hooks/finder/useFinderMode";
import { usePanorama } from "../../hooks/finder/usePanorama";
import { usePanoramaPose } from "../../hooks/finder/usePanoramaPose";
import { useIsScreenActive } from "../../hooks/useIsScreenActive";
import { spacing } from "../../theme";
import { UnlockPeaksChip } from "../paywall/UnlockChips";
import { useUnlockedPeaks } from "../paywall/useUnlockedPeaks";
import { PeakSheet } from "../peak/PeakSheet";
import { RidgeIllustration } from "../ui";
import { CameraBackground } from "./CameraBackground";
import { FinderBanner } from "./FinderBanner";
import { FinderButtons } from "./FinderButtons";
import { FinderCard } from "./FinderCard";
import { FinderHeader } from "./FinderHeader";
import { GapNotice } from "./GapNotice";
import { HeaderScrim } from "./HeaderScrim";
import { overlayColors } from "./scene/sceneColors";
import { SceneOverlay } from "./scene/SceneOverlay";
import { ShadedPanorama } from "./scene/ShadedPanorama";

interface FinderViewProps {
  /** Null while waiting for the first fix. */
  viewpoint: LatLon | null;
  modeControl: FinderModeControl;
}

export function FinderView({ viewpoint, modeControl }: FinderViewProps) {
  const { mode, hasCompass } = modeControl;
  const isActive = useIsScreenActive();
  const panoramaState = usePanorama(viewpoint);
  const { panorama } = panoramaState;
  const { peaks, lockedPeakCount } = useUnlockedPeaks(panorama);
  const { lens, insets, onLayout } = useFinderLayout(mode);
  const devicePose = useDevicePose(viewpoint, isActive && hasCompass);
  const panoramaPose = usePanoramaPose(devicePose, panorama, lens);
  const [focusedPeakId, setFocusedPeakId] = useState<string | null>(null);
  const [openedPeak, setOpenedPeak] = useState<VisiblePeak | null>(null);

  const camera = { pose: mode === "camera" ? devicePose : panoramaPose.pose, lens };
  const lacksTerrain = panorama?.eyeElevationM === null;
  const usesCompass = hasCompass && (mode === "camera" || panoramaPose.isFollowing);

  return (
    <View onLayout={onLayout.screen} style={styles.screen} testID="finder-screen">
      <GestureDetector gesture={panoramaPose.gesture}>
        <View collapsable={false} style={styles.scene}>
          {mode === "camera" && isActive && (
            <CameraBackground onError={modeControl.setCameraError} />
          )}
          {mode === "panorama" && (
            <ShadedPanorama {...camera} panorama={panorama} onError={panoramaState.setImageError} />
          )}
          {mode === "panorama" && lacksTerrain && <RidgeIllustration style={styles.scene} />}
          <HeaderScrim />
          {panorama && !lacksTerrain && (
            <SceneOverlay
              {...camera}
              panorama={panorama}
              peaks={peaks}
              insets={insets}
              onPeakPress={setOpenedPeak}
              onFocusChange={setFocusedPeakId}
            />
          )}
        </View>
      </GestureDetector>

      <FinderHeader {...camera} onLayout={onLayout.header}>
        <FinderBanner
          panoramaState={panoramaState}
          modeControl={modeControl}
          usesCompass={isActive && usesCompass}
        />
        {lockedPeakCount > 0 && <UnlockPeaksChip lockedPeakCount={lockedPeakCount} />}
      </FinderHeader>

      <View style={[styles.corner, { bottom: insets.bottom }]} onLayout={onLayout.corner}>
        <FinderButtons
          modeControl={modeControl}
          onFollowCompass={usesCompass ? undefined : panoramaPose.followCompass}
        />
      </View>

      <View style={styles.footer} onLayout={onLayout.footer}>
        <FinderCard
          panoramaState={panoramaState}
          modeControl={modeControl}
          focusedPeakId={focusedPeakId}
          onPeakPress={setOpenedPeak}
        />
      </View>

      {panorama && <GapNotice panorama={panorama} pose={camera.pose} bottom={insets.bottom} />}
      {openedPeak && <PeakSheet peak={openedPeak} onClose={() => setOpenedPeak(null)} />}
      {isActive && <StatusBar style="light" />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden", backgroundColor: overlayColors.casing },
  scene: { position: "absolute", inset: 0, overflow: "hidden" },
  corner: { position: "absolute", right: 0, paddingRight: spacing.lg, paddingBottom: spacing.xs },
  footer: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
