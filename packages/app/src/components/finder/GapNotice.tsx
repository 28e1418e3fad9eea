import { findGapIndex, type ControlInsets } from "@toposcope/shared/finder";
import type { Panorama } from "@toposcope/shared/panorama";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";

import { useSharedValueState } from "../../hooks/finder/useSharedValueState";
import { useFormat } from "../../hooks/useFormat";
import { createStyles, radii, spacing } from "../../theme";
import { Icon, Text } from "../ui";
import type { SceneCamera } from "./scene/sceneCamera";

interface GapNoticeProps extends Pick<SceneCamera, "pose"> {
  panorama: Panorama;
  insets: ControlInsets;
}

/** Explains the hatching while the view faces missing terrain. */
export function GapNotice({ panorama: { gaps }, pose, insets }: GapNoticeProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const gapIndex = useSharedValueState(
    useDerivedValue(() => findGapIndex(gaps, pose.get().azimuthDeg)),
  );
  const gap = gaps[gapIndex ?? -1];
  const right = (insets.corner?.width ?? 0) + spacing.xs;

  if (!gap) return null;
  return (
    <View style={[styles.row, { bottom: insets.bottom, right }]}>
      <View style={styles.notice} testID="finder-gap-notice">
        <Icon name="eye-off-outline" size={13} color="onInverse" />
        <Text variant="smallLabel" color="onInverse" style={styles.text}>
          {t(`finder.gap.${gap.cause}`, { distance: format.distance(gap.distanceM).text })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    position: "absolute",
    left: spacing.lg,
    flexDirection: "row",
    pointerEvents: "none",
  },
  notice: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.inverse,
    opacity: 0.8,
  },
  text: { flexShrink: 1 },
}));
