import type { LatLon } from "@toposcope/shared/geo";
import type { VisiblePeak } from "@toposcope/shared/panorama";
import { StatusBar } from "expo-status-bar";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useUnlockedPeaks } from "../../hooks/entitlement/useUnlockedPeaks";
import { useAlignment } from "../../hooks/finder/useAlignment";
import { useDevicePose } from "../../hooks/finder/useDevicePose";
import { useFinderLayout } from "../../hooks/finder/useFinderLayout";
import type { FinderModeControl } from "../../hooks/finder/useFinderMode";
import { useFinderTarget } from "../../hooks/finder/useFinderTarget";
import { useLabelledPhoto } from "../../hooks/finder/useLabelledPhoto";
import { usePanorama } from "../../hooks/finder/usePanorama";
import { usePanoramaPose } from "../../hooks/finder/usePanoramaPose";
import { usePanoramaZoom } from "../../hooks/finder/usePanoramaZoom";
import { useSunPath } from "../../hooks/finder/useSunPath";
import { useIsScreenActive } from "../../hooks/useIsScreenActive";
import type { CameraFeedHandle } from "../../services/cameraFeed";
import { openPeakList } from "../../stores/peakListStore";
import { spacing } from "../../theme";
import { UnlockPeaksChip } from "../paywall/UnlockChips";
import { PeakSheet } from "../peak/PeakSheet";
import { FontScaleLimit, RidgeIllustration } from "../ui";
import { CameraBackground } from "./CameraBackground";
import { FinderBanner } from "./FinderBanner";
import { FinderButtons } from "./FinderButtons";
import { FinderCard } from "./FinderCard";
import { FinderHeader } from "./FinderHeader";
import { FinderTitleRow } from "./FinderTitleRow";
import { GapNotice } from "./GapNotice";
import { HeaderScrim } from "./HeaderScrim";
import { PhotoBackdrop } from "./PhotoBackdrop";
import { overlayColors } from "./scene/sceneColors";
import { SceneOverlay } from "./scene/SceneOverlay";
import { ShadedPanorama } from "./scene/ShadedPanorama";
import { SunCard } from "./SunCard";

interface FinderViewProps {
  /** Null while waiting for the first fix. */
  viewpoint: LatLon | null;
  /** Set when the phone is at `viewpoint`. Without it the view uses no camera and no compass. */
  modeControl?: FinderModeControl;
  /** Set on a pushed screen, which has a back button and no tab bar. */
  title?: string;
  timeZone?: string;
}

export function FinderView({ viewpoint, modeControl, title, timeZone }: FinderViewProps) {
  const { mode = "panorama", hasCompass = false } = modeControl ?? {};
  const isCamera = mode === "camera";
  const isActive = useIsScreenActive();
  const safeArea = useSafeAreaInsets();
  const sceneRef = useRef<View>(null);
  const cameraRef = useRef<CameraFeedHandle>(null);
  const [focusedPeakId, setFocusedPeakId] = useState<string | null>(null);
  const [openedPeak, setOpenedPeak] = useState<VisiblePeak | null>(null);

  const panoramaState = usePanorama(viewpoint);
  const lacksTerrain = panoramaState.panorama?.eyeElevationM === null;
  const panorama = lacksTerrain ? undefined : panoramaState.panorama;
  const { peaks, lockedPeakCount } = useUnlockedPeaks(panorama);
  const sunControl = useSunPath(panorama, timeZone);
  const { sunDay } = sunControl;

  const zoomControl = usePanoramaZoom(!isCamera);
  const { lens, insets, onLayout } = useFinderLayout(mode, zoomControl.zoom);
  const devicePose = useDevicePose(viewpoint, lens, isActive && hasCompass);
  const panoramaPose = usePanoramaPose(
    hasCompass ? devicePose.pose : null,
    panorama,
    peaks[0],
    lens,
  );
  const livePose = isCamera ? devicePose.pose : panoramaPose.pose;
  const photo = useLabelledPhoto({ sceneRef, cameraRef, livePose });
  const alignment = useAlignment({
    cameraRef,
    devicePose,
    lens,
    panorama: isCamera && isActive ? panorama : undefined,
  });
  const lookAt = isCamera ? undefined : panoramaPose.lookAt;
  const { target, rankedPeaks, selectTarget, clearTarget } = useFinderTarget(peaks, lookAt);

  const camera = { pose: photo.pose, lens };
  const usesCompass = hasCompass && (isCamera || panoramaPose.isFollowing);
  const gesture = Gesture.Simultaneous(
    devicePose.gesture,
    panoramaPose.gesture,
    zoomControl.gesture,
  );
  const photoName = title ?? peaks.find(({ id }) => id === focusedPeakId)?.name ?? "";
  const footerPadding = {
    paddingBottom: Math.max(spacing.md, title === undefined ? 0 : safeArea.bottom),
  };

  return (
    <View onLayout={onLayout.screen} style={styles.screen} testID="finder-screen">
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.scene}>
          <View ref={sceneRef} collapsable={false} style={styles.scene}>
            <Animated.View style={[styles.scene, zoomControl.style]}>
              {modeControl && isCamera && isActive && (
                <CameraBackground ref={cameraRef} onError={modeControl.setCameraError} />
              )}
              {!isCamera && (
                <ShadedPanorama
                  {...camera}
                  panorama={panorama}
                  zoom={zoomControl.zoom}
                  onError={panoramaState.setImageError}
                />
              )}
              {!isCamera && lacksTerrain && <RidgeIllustration style={styles.scene} />}
              <HeaderScrim />
              {photo.layers && <PhotoBackdrop {...photo.layers} title={title} />}
              {panorama && (
                <SceneOverlay
                  {...camera}
                  panorama={panorama}
                  peaks={rankedPeaks}
                  sunDay={sunDay}
                  target={target}
                  insets={insets}
                  onPeakPress={setOpenedPeak}
                  onFocusChange={setFocusedPeakId}
                />
              )}
            </Animated.View>
          </View>
        </View>
      </GestureDetector>

      <FontScaleLimit>
        <FinderHeader {...camera} onLayout={onLayout.header}>
          <FinderTitleRow
            title={title}
            target={target}
            pose={camera.pose}
            onClearTarget={clearTarget}
          />
          <FinderBanner
            panoramaState={panoramaState}
            modeControl={modeControl}
            alignmentOutcome={alignment.outcome}
            usesCompass={isActive && usesCompass}
          />
          {lockedPeakCount > 0 && (
            <UnlockPeaksChip tone="floating" lockedPeakCount={lockedPeakCount} />
          )}
        </FinderHeader>

        <View style={[styles.corner, { bottom: insets.bottom }]} onLayout={onLayout.corner}>
          <FinderButtons
            modeControl={modeControl}
            sunControl={sunControl}
            hasTerrain={panorama !== undefined}
            isSharingPhoto={photo.isSharing}
            onSharePhoto={() => photo.sharePhoto(photoName)}
            onFollowCompass={hasCompass && !usesCompass ? panoramaPose.followCompass : undefined}
          />
        </View>

        <View style={[styles.footer, footerPadding]} onLayout={onLayout.footer}>
          {sunDay ? (
            <SunCard sunDay={sunDay} sunControl={sunControl} onLookAt={lookAt} />
          ) : (
            <FinderCard
              panoramaState={panoramaState}
              mode={mode}
              modeControl={modeControl}
              alignment={alignment}
              focusedPeakId={focusedPeakId}
              onPeakPress={setOpenedPeak}
              onListPress={() => panorama && openPeakList({ panorama, onSelect: selectTarget })}
            />
          )}
        </View>

        {panorama && <GapNotice panorama={panorama} pose={camera.pose} insets={insets} />}
      </FontScaleLimit>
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
  },
});
