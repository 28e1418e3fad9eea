import { useMutation, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { clearMapCache, measureStorageUsage } from "../../data/storageUsage";
import { useAppData } from "../../providers/AppDataContext";
import { spacing } from "../../theme";
import { StoredRegions } from "../regions/StoredRegions";
import { ConfirmDialog, ErrorBanner, ListRow, ListSkeleton } from "../ui";
import { SettingsCard } from "./SettingsCard";
import { StorageSummary } from "./StorageSummary";

export function StorageCard() {
  const { t } = useTranslation();
  const appData = useAppData();
  const [isConfirming, setIsConfirming] = useState(false);
  const usageQuery = useQuery({
    queryKey: ["storageUsage"],
    queryFn: () => measureStorageUsage(appData),
    // Measures again on return from a screen that downloads or deletes.
    enabled: useIsFocused(),
  });
  const clearing = useMutation({
    mutationFn: () => clearMapCache(appData),
    onSuccess: () => setIsConfirming(false),
    onSettled: () => usageQuery.refetch(),
  });

  return (
    <>
      <SettingsCard title={t("settings.storage.title")}>
        <View style={styles.summary}>
          {usageQuery.isPending && <ListSkeleton rowCount={2} />}
          {usageQuery.isSuccess && <StorageSummary usage={usageQuery.data} />}
          {usageQuery.isError && (
            <ErrorBanner error={usageQuery.error} onRetry={usageQuery.refetch} />
          )}
        </View>
        <StoredRegions />
        <ListRow
          icon="refresh-outline"
          title={t("settings.storage.clear.action")}
          onPress={() => setIsConfirming(true)}
          testID="settings-clear-cache"
        />
      </SettingsCard>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("settings.storage.clear.title")}
        message={t("settings.storage.clear.message")}
        confirmLabel={t("settings.storage.clear.confirm")}
        isPending={clearing.isPending}
        error={clearing.error}
        onConfirm={clearing.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.md },
});
