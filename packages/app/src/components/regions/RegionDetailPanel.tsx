import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useRegionActions } from "../../hooks/regions/useRegionActions";
import { useFormat } from "../../hooks/useFormat";
import { useNow } from "../../hooks/useNow";
import { isDownloadActive, type OfflineRegion } from "../../regions/region";
import { spacing } from "../../theme";
import { formatAge } from "../details/detailText";
import { Banner, Button, ButtonRow, Card, ConfirmDialog, SheetPanel, Text } from "../ui";
import { RegionRow } from "./RegionRow";
import { formatDimensions } from "./regionText";
import { RenameRegionButton } from "./RenameRegionButton";

interface RegionDetailPanelProps {
  region: OfflineRegion;
  onHeightChange: (height: number) => void;
}

export function RegionDetailPanel({ region, onHeightChange }: RegionDetailPanelProps) {
  const { t } = useTranslation();
  const actions = useRegionActions(region);
  const isActive = isDownloadActive(region);

  const buttons = isActive ? (
    <Button
      variant="secondary"
      label={t("common.cancel")}
      onPress={actions.cancelDownload}
      testID="region-cancel"
    />
  ) : (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="trash-outline"
        label={t("common.delete")}
        onPress={actions.requestDeletion}
        testID="region-delete"
      />
      <Button
        icon="refresh"
        label={t(region.failure ? "common.retry" : "regions.actions.update")}
        onPress={actions.startDownload}
        testID="region-update"
      />
    </ButtonRow>
  );

  return (
    <>
      <SheetPanel footer={buttons} onHeightChange={onHeightChange} testID="region-details">
        <RegionRow region={region} trailing={<RenameRegionButton region={region} />} />
        {isActive && <Banner tone="info" message={t("regions.details.keepOpen")} />}
        <RegionFacts region={region} />
      </SheetPanel>
      <ConfirmDialog {...actions.deleteDialogProps} />
    </>
  );
}

function RegionFacts({ region }: { region: OfflineRegion }) {
  const { t } = useTranslation();
  const { unitSystem } = useFormat();
  const now = useNow();
  const formatUpdate = (updatedAt: string | null) =>
    updatedAt ? formatAge(updatedAt, now) : t("regions.details.notDownloaded");

  const facts = [
    [t("regions.details.area"), formatDimensions(region.bbox, unitSystem)],
    [t("regions.details.mapUpdated"), formatUpdate(region.updatedAt)],
    [t("regions.details.conditionsUpdated"), formatUpdate(region.conditionsUpdatedAt)],
  ];
  return (
    <Card style={styles.facts}>
      {facts.map(([label, value]) => (
        <View key={label} accessible style={styles.fact}>
          <Text style={styles.label}>{label}</Text>
          <Text variant="control">{value}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm },
  fact: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { flex: 1 },
});
