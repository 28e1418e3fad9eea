import type { Direction } from "@toposcope/shared/finder";
import type { Panorama } from "@toposcope/shared/panorama";
import { memo } from "react";
import { View } from "react-native";

import type { SunDay } from "../../../hooks/finder/useSunPath";
import { createStyles, radii } from "../../../theme";
import { DirectionAnchor } from "./DirectionAnchor";
import { PeakLabels, type PeakLabelsProps } from "./PeakLabels";
import { RidgeOutlines } from "./RidgeOutlines";
import { overlayColors } from "./sceneColors";
import { SunMarkers } from "./SunMarkers";

interface SceneOverlayProps extends PeakLabelsProps {
  panorama: Panorama;
  sunDay: SunDay | null;
  /** Marked with a ring. */
  target: Direction | undefined;
}

/** The outlines and labels above a picture that was taken with `lens` at `pose`. */
export const SceneOverlay = memo(function SceneOverlay({
  panorama,
  sunDay,
  target,
  ...labelProps
}: SceneOverlayProps) {
  const styles = useStyles();
  const { pose, lens, insets } = labelProps;
  // The images of the equirectangular panorama contain their own ridge lines.
  const showsRidges = lens.projection === "perspective";

  return (
    <View style={styles.overlay}>
      <RidgeOutlines
        panorama={panorama}
        sunPath={sunDay?.path}
        pose={pose}
        lens={lens}
        showsRidges={showsRidges}
      />
      {target && (
        <DirectionAnchor direction={target} pose={pose} lens={lens} insets={insets}>
          <View style={styles.ring} />
        </DirectionAnchor>
      )}
      {sunDay && <SunMarkers sunDay={sunDay} pose={pose} lens={lens} insets={insets} />}
      <PeakLabels {...labelProps} />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  overlay: { position: "absolute", inset: 0, overflow: "hidden" },
  ring: {
    width: 34,
    height: 34,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.primary,
    boxShadow: `0 0 0 2px ${overlayColors.line}`,
  },
}));
