import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { createStyles, radii, shadows, sizes, type ColorName } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface MapButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
  /** The face is one of `icon`, `text` (two or three characters) and `children`. */
  icon?: IconName;
  text?: string;
  children?: ReactNode;
  color?: ColorName;
  /** Fills the button with the primary colour, for a mode that is on. */
  isSelected?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A round button that floats above the map, the camera or a picture. */
export function MapButton({
  icon,
  text,
  children,
  color = "text",
  isSelected,
  style,
  ...props
}: MapButtonProps) {
  const styles = useStyles();
  const enabledColor = isSelected ? "onPrimary" : color;
  const foreground = props.disabled ? "track" : enabledColor;

  return (
    <Touchable
      aria-selected={isSelected}
      style={[styles.button, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={22} color={foreground} />}
      {text !== undefined && (
        <Text variant="button" color={foreground} maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      )}
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.mapButton,
    height: sizes.mapButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.medium,
  },
  selected: { backgroundColor: colors.primary },
}));
