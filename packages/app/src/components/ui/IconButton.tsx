import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { sizes, type ColorName } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** An icon with no background, for headers and rows. */
export function IconButton({ icon, color, style, ...props }: IconButtonProps) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon name={icon} size={24} color={props.disabled ? "track" : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
