import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AlignmentControl } from "../../hooks/finder/useAlignment";
import type { FinderModeControl } from "../../hooks/finder/useFinderMode";
import { createStyles, sizes, spacing } from "../../theme";
import { Button, Card, Chip, Divider, IconButton, Text } from "../ui";
import { CalibrationControl } from "./CalibrationControl";
import { FinderSummary, type FinderSummaryProps } from "./FinderSummary";

interface FinderCardProps extends FinderSummaryProps, Omit<ControlRowProps, "hasTerrain"> {
  onListPress: () => void;
}

export function FinderCard({
  modeControl,
  alignment,
  onListPress,
  ...summaryProps
}: FinderCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { panorama } = summaryProps.panoramaState;
  const hasTerrain = Boolean(panorama?.imageBounds.length);

  return (
    <Card variant="floating" style={styles.card}>
      <View style={styles.summaryRow}>
        <View style={styles.summary}>
          <FinderSummary {...summaryProps} />
        </View>
        {panorama && panorama.peaks.length > 0 && (
          <>
            <View style={styles.separator} />
            <IconButton
              icon="list"
              accessibilityLabel={t("finder.list.title")}
              onPress={onListPress}
              style={styles.listButton}
              testID="finder-list"
            />
          </>
        )}
      </View>
      {(modeControl !== undefined || hasTerrain) && (
        <>
          <Divider />
          <ControlRow modeControl={modeControl} alignment={alignment} hasTerrain={hasTerrain} />
        </>
      )}
    </Card>
  );
}

interface ControlRowProps {
  modeControl: FinderModeControl | undefined;
  alignment: AlignmentControl;
  hasTerrain: boolean;
}

function ControlRow({ modeControl, alignment, hasTerrain }: ControlRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (modeControl?.hasCompass && modeControl.isCameraAllowed) {
    return (
      <View style={styles.controlRow}>
        <CalibrationControl />
        {modeControl.mode === "camera" && (
          <Button
            variant="secondary"
            size="small"
            icon="sparkles"
            label={t("finder.align.action")}
            isLoading={alignment.isAligning}
            disabled={!alignment.alignOverlay}
            onPress={() => alignment.alignOverlay?.()}
            testID="finder-align"
          />
        )}
      </View>
    );
  }
  return (
    <View style={styles.controlRow}>
      <Text variant="caption" style={styles.hint}>
        {modeControl?.hasCompass === false && `${t("finder.noCompass")} `}
        {hasTerrain && t(modeControl ? "finder.dragHint" : "finder.zoomHint")}
        {modeControl?.hasCompass && !hasTerrain && t("finder.cameraOff")}
      </Text>
      {modeControl?.hasCompass && (
        <Chip
          tone="primary"
          icon="videocam"
          label={t("finder.turnOnCamera")}
          onPress={modeControl.showCamera}
          testID="finder-allow-camera"
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingTop: 0, paddingBottom: 0 },
  summaryRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  summary: { flex: 1 },
  separator: { width: 1, height: 28, backgroundColor: colors.border },
  listButton: { marginRight: -spacing.md },
  controlRow: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  hint: { flex: 1, paddingVertical: spacing.xs },
}));
