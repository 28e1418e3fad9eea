import type { LabelLayout } from "@toposcope/shared/finder";
import type { VisiblePeak } from "@toposcope/shared/panorama";
import { memo } from "react";
import Animated, { type SharedValue } from "react-native-reanimated";

import { createStyles, radii, shadows } from "../../../theme";
import { Text, Touchable } from "../../ui";
import { overlayColors } from "./sceneColors";
import { LEADER_BASE_LENGTH, useLabelStyles } from "./useLabelStyles";
import { MAX_LABEL_FONT_SCALE, type PeakLabelContent } from "./usePeakLabels";

const MARKER_SIZE = 9;
const LEADER_WIDTH = 1.5;

interface PeakLabelProps {
  content: PeakLabelContent;
  thicknessPx: number;
  layout: SharedValue<LabelLayout>;
  isFocused: boolean;
  onPress: (peak: VisiblePeak) => void;
}

export const PeakLabel = memo(function PeakLabel({
  content,
  thicknessPx,
  layout,
  isFocused,
  onPress,
}: PeakLabelProps) {
  const { peak, name, elevation, metrics, lengthPx } = content;
  const styles = useStyles();
  const { markerStyle, leaderStyle, pillStyle } = useLabelStyles(peak.id, layout, thicknessPx);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE };
  const pillSize = {
    height: thicknessPx,
    maxWidth: lengthPx,
    gap: metrics.gap,
    paddingHorizontal: metrics.padding,
  };

  return (
    <>
      <Animated.View style={[styles.leader, isFocused && styles.focused, leaderStyle]} />
      <Animated.View
        style={[styles.marker, isFocused && styles.focusedMarker, markerStyle]}
        testID={`finder-summit-${peak.id}`}
      />
      <Animated.View style={[styles.anchor, { top: -thicknessPx / 2 }, pillStyle]}>
        <Touchable
          aria-label={`${peak.name}, ${elevation}`}
          hitSlop={content.hitSlop}
          onPress={() => onPress(peak)}
          style={[styles.pill, pillSize, isFocused && styles.focused]}
          testID={`finder-label-${peak.id}`}
        >
          <Text
            {...textProps}
            variant="label"
            color={isFocused ? "onPrimary" : "text"}
            style={[styles.name, { fontSize: metrics.nameSize }]}
          >
            {name}
          </Text>
          {content.showsElevation && (
            <Text
              {...textProps}
              variant="caption"
              color={isFocused ? "onPrimary" : "caption"}
              style={[styles.elevation, { fontSize: metrics.elevationSize }]}
            >
              {elevation}
            </Text>
          )}
        </Touchable>
      </Animated.View>
    </>
  );
});

const useStyles = createStyles(({ colors }) => ({
  leader: {
    position: "absolute",
    left: 0,
    top: -LEADER_WIDTH / 2,
    width: LEADER_BASE_LENGTH,
    height: LEADER_WIDTH,
    backgroundColor: overlayColors.leader,
    transformOrigin: "left",
    pointerEvents: "none",
  },
  marker: {
    position: "absolute",
    left: -MARKER_SIZE / 2,
    top: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: overlayColors.leader,
    backgroundColor: overlayColors.line,
    pointerEvents: "none",
  },
  focusedMarker: {
    borderColor: overlayColors.line,
    backgroundColor: colors.primary,
    boxShadow: `0 0 0 2px ${colors.primary}`,
  },
  anchor: { position: "absolute", left: 0, transformOrigin: "left" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.low,
  },
  focused: { backgroundColor: colors.primary },
  name: { flexShrink: 1 },
  elevation: { flexShrink: 0 },
}));
