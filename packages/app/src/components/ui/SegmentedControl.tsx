import { View, type StyleProp, type ViewStyle } from "react-native";

import { createStyles, radii, shadows, sizes, spacing } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** A segment's test ID is `${testID}-${value}`. */
  testID?: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  style,
  testID,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.control, style]}
      testID={testID}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "text" : "caption";

        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
            testID={testID && `${testID}-${option.value}`}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              {option.icon && <Icon name={option.icon} size={17} color={color} />}
              <Text
                variant="control"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  control: { flexDirection: "row", borderRadius: radii.control, backgroundColor: colors.card },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: spacing.xs,
    borderRadius: radii.control - SEGMENT_INSET,
  },
  selectedSegment: { backgroundColor: colors.raised, boxShadow: shadows.low },
  label: { flexShrink: 1 },
}));
