import type { Direction, Pose } from "@toposcope/shared/finder";
import { normalizeSignedAngle, toDegrees } from "@toposcope/shared/geo";
import type { VisiblePeak } from "@toposcope/shared/panorama";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";

import { useSharedValueState } from "../../hooks/finder/useSharedValueState";
import { createStyles, radii, shadows, spacing } from "../../theme";
import { Icon, IconButton, Text } from "../ui";
import type { SceneCamera } from "./scene/sceneCamera";

const MAX_AHEAD_BEARING_DEG = 4;
const MAX_AHEAD_TILT_DEG = 14;

interface TargetPointerProps extends Pick<SceneCamera, "pose"> {
  target: VisiblePeak;
  onClose: () => void;
}

function getInstruction({ azimuthDeg, altitudeDeg }: Direction, pose: Pose) {
  "worklet";
  const bearingDeg = normalizeSignedAngle(azimuthDeg - pose.azimuthDeg);
  if (Math.abs(bearingDeg) > MAX_AHEAD_BEARING_DEG) return bearingDeg > 0 ? "right" : "left";
  const tiltDeg = altitudeDeg - pose.pitchDeg;
  if (Math.abs(tiltDeg) > MAX_AHEAD_TILT_DEG) return tiltDeg > 0 ? "up" : "down";
  return "ahead";
}

/** Points from the centre of the view to the chosen peak. */
export function TargetPointer({ target, pose, onClose }: TargetPointerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { azimuthDeg, altitudeDeg } = target;
  const instruction =
    useSharedValueState(
      useDerivedValue(() => getInstruction({ azimuthDeg, altitudeDeg }, pose.get())),
    ) ?? "ahead";
  const arrowStyle = useAnimatedStyle(() => {
    const bearingDeg = normalizeSignedAngle(azimuthDeg - pose.get().azimuthDeg);
    const angleDeg = toDegrees(Math.atan2(bearingDeg, altitudeDeg - pose.get().pitchDeg));
    return { transform: [{ rotate: `${angleDeg - pose.get().rollDeg}deg` }] };
  });

  return (
    <View style={styles.pill} testID="finder-target">
      <View style={styles.badge}>
        {instruction === "ahead" ? (
          <Icon name="locate" color="onPrimary" />
        ) : (
          <Animated.View style={arrowStyle}>
            <Icon name="arrow-up" color="onPrimary" />
          </Animated.View>
        )}
      </View>
      <View aria-live="polite" style={styles.text}>
        <Text variant="label" numberOfLines={1}>
          {target.name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {t(`finder.target.${instruction}`)}
        </Text>
      </View>
      <IconButton
        icon="close"
        color="caption"
        accessibilityLabel={t("finder.target.clear")}
        onPress={onClose}
        testID="finder-target-close"
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 2,
    paddingLeft: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.medium,
  },
  badge: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  text: { flexShrink: 1, minWidth: 92, marginLeft: spacing.sm },
}));
