import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { StorageUsage } from "../../data/storageUsage";
import { useFormat } from "../../hooks/useFormat";
import { useServices } from "../../providers/ServicesContext";
import { radii, spacing, useTheme, type ColorName } from "../../theme";
import { Text } from "../ui";

const CATEGORIES: { name: keyof StorageUsage; color: ColorName }[] = [
  { name: "offlineRegions", color: "primary" },
  { name: "userData", color: "route" },
  { name: "mapCache", color: "caption" },
];

export function StorageSummary({ usage }: { usage: StorageUsage }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const { getFreeStorageBytes } = useServices();
  const totalBytes = usage.offlineRegions + usage.userData + usage.mapCache;

  return (
    <View style={styles.summary}>
      <View accessible style={styles.row}>
        <Text variant="heading" style={styles.label}>
          {t("settings.storage.used", { size: format.bytes(totalBytes).text })}
        </Text>
        <Text variant="caption">
          {t("settings.storage.free", { size: format.bytes(getFreeStorageBytes()).text })}
        </Text>
      </View>
      <View aria-hidden style={styles.bar}>
        {CATEGORIES.filter(({ name }) => usage[name] > 0).map(({ name, color }) => (
          <View
            key={name}
            style={[
              styles.segment,
              { flexGrow: usage[name] / totalBytes, backgroundColor: colors[color] },
            ]}
          />
        ))}
      </View>
      {CATEGORIES.map(({ name, color }) => (
        <View key={name} accessible style={styles.row}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <Text style={styles.label}>{t(`settings.storage.${name}`)}</Text>
          <Text variant="caption" testID={`settings-storage-${name}`}>
            {format.bytes(usage[name]).text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flex: 1 },
  bar: {
    height: 10,
    flexDirection: "row",
    gap: 2,
    marginVertical: spacing.xs,
    overflow: "hidden",
    borderRadius: radii.pill,
  },
  segment: { width: 4 },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
});
