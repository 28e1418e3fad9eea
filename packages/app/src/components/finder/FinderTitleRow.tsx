import type { VisiblePeak } from "@toposcope/shared/panorama";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { Chip, MapButton } from "../ui";
import type { SceneCamera } from "./scene/sceneCamera";
import { TargetPointer } from "./TargetPointer";

interface FinderTitleRowProps extends Pick<SceneCamera, "pose"> {
  /** Set on a pushed screen, which also gets a back button. */
  title: string | undefined;
  /** Its pointer takes the title's position. */
  target: VisiblePeak | undefined;
  onClearTarget: () => void;
}

export function FinderTitleRow({ title, target, pose, onClearTarget }: FinderTitleRowProps) {
  const { t } = useTranslation();

  if (title === undefined && !target) return null;
  return (
    <View style={[styles.row, title === undefined && styles.centered]}>
      {title !== undefined && (
        <MapButton
          icon="chevron-back"
          accessibilityLabel={t("common.back")}
          onPress={() => router.back()}
          testID="panorama-back"
        />
      )}
      {target && <TargetPointer target={target} pose={pose} onClose={onClearTarget} />}
      {!target && title !== undefined && (
        <Chip
          tone="floating"
          icon="eye-outline"
          label={title}
          style={styles.title}
          testID="panorama-title"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    pointerEvents: "box-none",
  },
  centered: { justifyContent: "center" },
  title: { flexShrink: 1 },
});
