import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { overlayColors } from "./scene/sceneColors";
import { VerticalGradient } from "./scene/VerticalGradient";

const SCRIM_STOPS = [
  { offset: 0, color: overlayColors.scrim, opacity: 0.5 },
  { offset: 0.45, color: overlayColors.scrim, opacity: 0.34 },
  { offset: 0.8, color: overlayColors.scrim, opacity: 0.07 },
  { offset: 1, color: overlayColors.scrim, opacity: 0 },
];
const SCRIM_HEIGHT = 130;

/** Keeps the white status bar and compass tape legible against cloud and snow. */
export const HeaderScrim = memo(function HeaderScrim() {
  const { top } = useSafeAreaInsets();

  return (
    <View style={styles.scrim}>
      <VerticalGradient height={top + SCRIM_HEIGHT} stops={SCRIM_STOPS} />
    </View>
  );
});

const styles = StyleSheet.create({
  scrim: { position: "absolute", left: 0, right: 0, top: 0, pointerEvents: "none" },
});
