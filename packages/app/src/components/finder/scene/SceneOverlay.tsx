import type { Panorama } from "@toposcope/shared/panorama";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { PeakLabels, type PeakLabelsProps } from "./PeakLabels";
import { RidgeOutlines } from "./RidgeOutlines";

interface SceneOverlayProps extends PeakLabelsProps {
  panorama: Panorama;
}

/** The outlines and labels above a picture that was taken with `lens` at `pose`. */
export const SceneOverlay = memo(function SceneOverlay({
  panorama,
  ...labelProps
}: SceneOverlayProps) {
  const { pose, lens } = labelProps;
  // The images of the equirectangular panorama contain their own ridge lines.
  const showsRidges = lens.projection === "perspective";

  return (
    <View style={styles.overlay}>
      <RidgeOutlines panorama={panorama} pose={pose} lens={lens} showsRidges={showsRidges} />
      <PeakLabels {...labelProps} />
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, overflow: "hidden" },
});
