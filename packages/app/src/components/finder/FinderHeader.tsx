import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../theme";
import { CompassTape } from "./scene/CompassTape";
import type { SceneCamera } from "./scene/sceneCamera";
import { overlayColors } from "./scene/sceneColors";
import { VerticalGradient } from "./scene/VerticalGradient";

/** Keeps the white status bar and tape legible against cloud and snow. */
const SCRIM_STOPS = [
  { offset: 0, color: overlayColors.scrim, opacity: 0.5 },
  { offset: 0.45, color: overlayColors.scrim, opacity: 0.34 },
  { offset: 0.8, color: overlayColors.scrim, opacity: 0.07 },
  { offset: 1, color: overlayColors.scrim, opacity: 0 },
];
const SCRIM_HEIGHT = 130;

interface FinderHeaderProps extends SceneCamera, Pick<ViewProps, "onLayout"> {
  /** Shown beneath the compass tape. */
  children: ReactNode;
}

export function FinderHeader({ pose, lens, onLayout, children }: FinderHeaderProps) {
  const { top } = useSafeAreaInsets();

  return (
    <>
      <View style={styles.scrim}>
        <VerticalGradient height={top + SCRIM_HEIGHT} stops={SCRIM_STOPS} />
      </View>
      <View onLayout={onLayout} style={[styles.header, { paddingTop: top + spacing.sm }]}>
        <CompassTape pose={pose} lens={lens} />
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", left: 0, right: 0, top: 0, pointerEvents: "none" },
  header: { gap: spacing.sm, pointerEvents: "box-none" },
});
