import { View, type StyleProp, type ViewStyle } from "react-native";
import { Bar } from "react-native-progress";
import { useReducedMotion } from "react-native-reanimated";

import { useTheme, type ColorName } from "../../theme";

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  /** From 0 to 1. Omit it while the amount of work is unknown. */
  progress?: number;
  accessibilityLabel: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function ProgressBar({ progress, color = "primary", ...props }: ProgressBarProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <View
      accessible
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progress === undefined ? undefined : Math.round(progress * 100)}
      {...props}
    >
      <Bar
        progress={progress}
        indeterminate={progress === undefined}
        animated={!isMotionReduced}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        borderRadius={BAR_HEIGHT / 2}
        color={colors[color]}
        unfilledColor={colors.track}
      />
    </View>
  );
}
