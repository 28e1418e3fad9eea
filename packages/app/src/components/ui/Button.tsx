import { use } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { useIsNarrowScreen } from "../../hooks/useIsNarrowScreen";
import { shadows, sizes, spacing, useTheme, type ColorName } from "../../theme";
import { IsInButtonRowContext } from "./ButtonRow";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "floating" | "danger" | "text";

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: "onPrimary", background: "primary" },
  secondary: { foreground: "text", background: "card" },
  floating: { foreground: "text", background: "surface" },
  danger: { foreground: "danger", background: "dangerTint" },
  text: { foreground: "text" },
};

/** A button as other components take it, leaving its look to them. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Replaces the icon with a spinner and ignores presses. */
  isLoading?: boolean;
  testID?: string;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: "regular" | "small";
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  isLoading = false,
  variant = "primary",
  size = "regular",
  disabled = false,
  style,
  testID,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const isInRow = use(IsInButtonRowContext);
  const isNarrowScreen = useIsNarrowScreen();
  const hasSmallLabel = size === "small" || (isInRow && isNarrowScreen);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      testID={testID}
      style={[
        styles.button,
        size === "small" && styles.small,
        isInRow && styles.inRow,
        background && { backgroundColor: colors[background] },
        variant === "floating" && styles.floating,
        disabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <Spinner color={foreground} />}
      {!isLoading && icon && <Icon name={icon} color={foreground} size={hasSmallLabel ? 16 : 20} />}
      <Text
        variant={hasSmallLabel ? "control" : "button"}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderRadius: sizes.button / 2,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  inRow: { paddingHorizontal: spacing.md },
  floating: { boxShadow: shadows.medium },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
