import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { FinderModeControl } from "../../hooks/finder/useFinderMode";
import { sizes, spacing } from "../../theme";
import { Card, Chip, Divider, Text } from "../ui";
import { CalibrationControl } from "./CalibrationControl";
import { FinderSummary, type FinderSummaryProps } from "./FinderSummary";

interface FinderCardProps extends Omit<FinderSummaryProps, "mode"> {
  modeControl: FinderModeControl;
}

export function FinderCard({ modeControl, ...summaryProps }: FinderCardProps) {
  const { t } = useTranslation();
  const { mode, hasCompass, isCameraAllowed, showCamera } = modeControl;
  const hasTerrain = Boolean(summaryProps.panoramaState.panorama?.imageBounds.length);

  return (
    <Card variant="floating" style={styles.card}>
      <FinderSummary {...summaryProps} mode={mode} />
      <Divider />
      {hasCompass && isCameraAllowed ? (
        <CalibrationControl />
      ) : (
        <View style={styles.hintRow}>
          <Text variant="caption" style={styles.hint}>
            {!hasCompass && `${t("finder.noCompass")} `}
            {hasTerrain && t("finder.dragHint")}
            {hasCompass && !hasTerrain && t("finder.cameraOff")}
          </Text>
          {hasCompass && (
            <Chip
              tone="primary"
              icon="videocam"
              label={t("finder.turnOnCamera")}
              onPress={showCamera}
              testID="finder-allow-camera"
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: 2 },
  hintRow: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  hint: { flex: 1, paddingVertical: spacing.xs },
});
