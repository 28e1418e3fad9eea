import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ExportState } from "../../db/user/flyoverExports";
import { useIsOnline } from "../../hooks/useIsOnline";
import { sizes, spacing } from "../../theme";
import { Card, Icon, IconButton, ProgressBar, Spinner, Text } from "../ui";

/** An export that is waiting, queued or rendering. It has the height of the button that it replaces. */
export function ExportProgress({ state, onCancel }: { state: ExportState; onCancel: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isWaiting = state.status === "waiting";

  if (state.status === "rendering" && isOnline)
    return <RenderingProgress progress={state.progress} />;
  const key =
    `flyover.${isWaiting ? "waiting" : "queued"}.${isOnline ? "online" : "offline"}` as const;

  return (
    <Card style={styles.card} testID={`flyover-${state.status}`}>
      {isOnline ? <Spinner /> : <Icon name="cloud-offline-outline" color="caption" />}
      <View aria-live="polite" style={styles.text}>
        <Text variant="row">{t(`${key}.title`)}</Text>
        <Text variant="caption">{t(`${key}.message`)}</Text>
      </View>
      {isWaiting && (
        <IconButton
          icon="close"
          accessibilityLabel={t("flyover.cancel")}
          onPress={onCancel}
          style={styles.cancel}
          testID="flyover-cancel"
        />
      )}
    </Card>
  );
}

function RenderingProgress({ progress }: { progress: number }) {
  const { t } = useTranslation();
  const hasFrames = progress > 0;
  const title = t(hasFrames ? "flyover.rendering" : "flyover.preparing");

  return (
    <Card style={styles.card} testID="flyover-rendering">
      <View style={[styles.text, styles.progress]}>
        <View style={styles.heading}>
          <Text variant="row">{title}</Text>
          {hasFrames && (
            <Text
              variant="row"
              color="primary"
              style={styles.percentage}
              testID="flyover-percentage"
            >
              {t("flyover.percentage", { value: Math.floor(progress * 100) })}
            </Text>
          )}
        </View>
        <ProgressBar progress={hasFrames ? progress : undefined} accessibilityLabel={title} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  cancel: { marginHorizontal: -spacing.md },
  progress: { gap: spacing.xs, paddingBottom: spacing.xs },
  heading: { flexDirection: "row", justifyContent: "space-between" },
  percentage: { fontVariant: ["tabular-nums"] },
});
