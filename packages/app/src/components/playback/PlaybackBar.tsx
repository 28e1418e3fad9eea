import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../theme";
import { IconButton, Slider, Text } from "../ui";

const SLIDER_STEP_COUNT = 500;

interface PlaybackBarProps {
  isPlaying: boolean;
  toggleLabel: string;
  onToggle: () => void;
  slider: Pick<
    ComponentProps<typeof Slider>,
    "value" | "max" | "onChange" | "accessibilityLabel" | "valueText"
  >;
  timeText: string;
  /** Further controls at the end of the bar. */
  children?: ReactNode;
  /** The parts' test IDs are `${testID}-toggle`, `-slider` and `-time`. */
  testID: string;
}

/** A play button, a scrubber and the time. */
export function PlaybackBar({
  isPlaying,
  toggleLabel,
  onToggle,
  slider,
  timeText,
  children,
  testID,
}: PlaybackBarProps) {
  return (
    <View style={styles.bar}>
      <IconButton
        icon={isPlaying ? "pause" : "play"}
        color="primary"
        accessibilityLabel={toggleLabel}
        onPress={onToggle}
        testID={`${testID}-toggle`}
      />
      <Slider
        {...slider}
        min={0}
        step={slider.max / SLIDER_STEP_COUNT}
        style={styles.slider}
        testID={`${testID}-slider`}
      />
      <Text
        variant="control"
        maxFontSizeMultiplier={1.3}
        style={styles.time}
        testID={`${testID}-time`}
      >
        {timeText}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.mapButton, flexDirection: "row", alignItems: "center" },
  slider: { flex: 1 },
  time: { paddingHorizontal: spacing.md, fontVariant: ["tabular-nums"] },
});
