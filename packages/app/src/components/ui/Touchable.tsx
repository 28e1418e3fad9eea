import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that shows when it is pressed. */
export function Touchable({ onPress, style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      // Drops the event, which a handler such as `refetch` would take for its options.
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
});
