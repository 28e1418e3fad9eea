import { useTranslation } from "react-i18next";
import { View, type DimensionValue, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { createStyles, radii, spacing } from "../../theme";

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 0.55 }, to: { opacity: 0.25 } },
  animationDuration: "800ms",
  animationDirection: "alternate",
  animationIterationCount: "infinite",
  animationTimingFunction: "ease-in-out",
} as const;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing block in the position of content that is loading. */
export function Skeleton({ width = "100%", height = 14, radius = 6, style }: SkeletonProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[
        styles.block,
        { width, height, borderRadius: radius },
        !isMotionReduced && PULSE_ANIMATION,
        style,
      ]}
    />
  );
}

/** The loading state of a list of `ListRow`s. */
export function ListSkeleton({ rowCount = 3 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible aria-busy aria-label={t("common.loading")} testID="list-skeleton">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} radius={radii.control} />
          <View style={styles.text}>
            <Skeleton width="55%" />
            <Skeleton width="80%" height={10} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  block: { backgroundColor: colors.track, opacity: 0.45 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.sm },
  text: { flex: 1, gap: spacing.sm },
}));
