import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useRegionActions } from "../../hooks/regions/useRegionActions";
import { isDownloadActive, type OfflineRegion } from "../../regions/region";
import { spacing } from "../../theme";
import { ConfirmDialog, IconButton } from "../ui";
import { RegionRow } from "./RegionRow";

/** A region's row with the buttons that its state allows. */
export function RegionListItem({
  region,
  onPress,
}: {
  region: OfflineRegion;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const actions = useRegionActions(region);
  const { name } = region;

  const buttons = (
    <View style={styles.buttons}>
      {region.failure && (
        <IconButton
          icon="refresh"
          color="primary"
          accessibilityLabel={t("regions.actions.retry", { name })}
          onPress={actions.startDownload}
          testID="region-retry"
        />
      )}
      {isDownloadActive(region) ? (
        <IconButton
          icon="close"
          color="caption"
          accessibilityLabel={t("regions.actions.cancel", { name })}
          onPress={actions.cancelDownload}
          testID="region-cancel"
        />
      ) : (
        <IconButton
          icon="trash-outline"
          color="caption"
          accessibilityLabel={t("regions.actions.delete", { name })}
          onPress={actions.requestDeletion}
          testID="region-delete"
        />
      )}
    </View>
  );

  return (
    <>
      <RegionRow region={region} trailing={buttons} onPress={onPress} />
      <ConfirmDialog {...actions.deleteDialogProps} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", marginRight: -spacing.md },
});
