import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { QueueItem } from "../../challenges/queue";
import { usePendingText } from "../../hooks/challenges/usePendingText";
import { useDismissItem, useManualSync, useSyncQueue } from "../../hooks/challenges/useSyncQueue";
import { useAccessGate } from "../../hooks/useAccessGate";
import { spacing } from "../../theme";
import { SettingsCard } from "../settings/SettingsCard";
import { Button, ErrorBanner, IconButton, ListRow } from "../ui";

export function PendingQueueCard() {
  const { t } = useTranslation();
  const { items, pendingCount, error } = useSyncQueue();
  const requestAccess = useAccessGate();
  const manualSync = useManualSync();

  async function syncAfterSignIn() {
    if (await requestAccess({ feature: "challenges" })) manualSync.mutate();
  }

  return (
    <SettingsCard title={t("challenges.sync.title")}>
      {items.length === 0 && (
        <ListRow
          icon="cloud-done-outline"
          title={t("challenges.sync.upToDate")}
          subtitle={t("challenges.sync.upToDateHint")}
          testID="queue-empty"
        />
      )}
      {items.map((item) => (
        <QueueRow key={item.id} item={item} />
      ))}
      {pendingCount > 0 && (
        <View style={styles.footer}>
          {manualSync.isSuccess && error !== null && <ErrorBanner error={error} />}
          <Button
            variant="secondary"
            size="small"
            icon="sync"
            label={t("challenges.sync.syncNow")}
            isLoading={manualSync.isPending}
            onPress={() => void syncAfterSignIn()}
            testID="queue-sync"
          />
        </View>
      )}
    </SettingsCard>
  );
}

function QueueRow({ item: { id, peakName, climbedAt, refusal } }: { item: QueueItem }) {
  const { t } = useTranslation();
  const pendingText = usePendingText();
  const dismissItem = useDismissItem();

  if (!refusal) {
    const subtitle = `${dayjs(climbedAt).format("D MMM")} · ${pendingText}`;
    return <ListRow icon="sync" title={peakName} subtitle={subtitle} testID="queue-item" />;
  }
  return (
    <ListRow
      isDestructive
      icon="warning-outline"
      title={t("challenges.sync.refusedTitle", { name: peakName })}
      subtitle={t(`challenges.refusals.${refusal}`)}
      trailing={
        <IconButton
          icon="close"
          color="caption"
          accessibilityLabel={t("challenges.sync.dismiss")}
          onPress={() => dismissItem(id)}
        />
      }
      testID="queue-refused-item"
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
});
