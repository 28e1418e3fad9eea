import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { fonts, radii, shadows, sizes, spacing, useTheme, type ColorName } from "../../theme";
import type { Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TONES = {
  info: { background: "infoTint", defaultIcon: "information-circle" },
  success: { background: "successTint", defaultIcon: "checkmark-circle" },
  warning: { background: "warningTint", defaultIcon: "warning" },
  danger: { background: "dangerTint", defaultIcon: "alert-circle" },
} satisfies Record<string, { background: ColorName; defaultIcon: IconName }>;

interface BannerProps {
  tone: keyof typeof TONES;
  /** Bold text at the start of the message. */
  title?: string;
  message: string;
  icon?: IconName;
  action?: Pick<Action, "label" | "onPress" | "testID">;
  /** Adds a shadow, for a banner above the map or the camera. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Banner({
  tone,
  title,
  message,
  icon,
  action,
  isFloating,
  style,
  testID,
}: BannerProps) {
  const { colors } = useTheme();
  const { background, defaultIcon } = TONES[tone];

  return (
    <View
      role="alert"
      aria-live="polite"
      style={[
        styles.banner,
        { backgroundColor: colors[background] },
        isFloating && styles.floating,
        style,
      ]}
      testID={testID}
    >
      <Icon name={icon ?? defaultIcon} size={17} color={tone} />
      <Text variant="caption" color={tone} style={styles.message}>
        {title !== undefined && (
          <Text variant="caption" color={tone} style={styles.title}>
            {`${title} · `}
          </Text>
        )}
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action} testID={action.testID}>
          <Text
            variant="label"
            color={tone}
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  floating: { boxShadow: shadows.medium },
  message: { flex: 1, paddingVertical: 10 },
  title: { fontFamily: fonts.bold },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: "40%",
    justifyContent: "center",
  },
  actionLabel: { fontFamily: fonts.bold, textDecorationLine: "underline" },
});
