import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { radii, shadows, sizes, spacing, useTheme, type ColorName } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TONE_COLORS = {
  neutral: { foreground: "textSecondary", background: "card" },
  /** A neutral chip on a card. */
  surface: { foreground: "text", background: "surface" },
  /** A larger chip above the map or the camera. */
  floating: { foreground: "text", background: "surface" },
  primary: { foreground: "onPrimary", background: "primary" },
  success: { foreground: "success", background: "successTint" },
  info: { foreground: "info", background: "infoTint" },
  warning: { foreground: "warning", background: "warningTint" },
  danger: { foreground: "danger", background: "dangerTint" },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type ChipTone = keyof typeof TONE_COLORS;

interface ChipProps {
  label: string;
  tone?: ChipTone;
  icon?: IconName;
  isLoading?: boolean;
  /** For a chip that is one of several choices. A selected chip has the primary tone. */
  isSelected?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A status pill. With `onPress` it is a button, whose touch target is taller than the pill. */
export function Chip({
  label,
  tone = "neutral",
  icon,
  isLoading = false,
  isSelected,
  onPress,
  style,
  testID,
}: ChipProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[isSelected ? "primary" : tone];

  const pill = (
    <View
      style={[
        styles.pill,
        tone === "floating" && styles.floating,
        { backgroundColor: colors[background] },
      ]}
    >
      {isLoading && <Spinner color={foreground} />}
      {!isLoading && icon && <Icon name={icon} size={15} color={foreground} />}
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );

  if (!onPress)
    return (
      <View style={[styles.chip, style]} testID={testID}>
        {pill}
      </View>
    );
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.chip, styles.touchTarget, style]}
      testID={testID}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  touchTarget: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pill: {
    flexShrink: 1,
    minHeight: 28,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
  floating: { minHeight: 36, paddingHorizontal: 14, boxShadow: shadows.medium },
  label: { flexShrink: 1 },
});
