import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFreeStorageBytes } from "../../hooks/regions/useFreeStorageBytes";
import { useFormat } from "../../hooks/useFormat";
import type { OfflineRegion } from "../../regions/region";
import { joinFacts } from "../details/detailText";
import { Button, EmptyState, SheetPanel, Text } from "../ui";
import { RegionListItem } from "./RegionListItem";

/** A longer list opens at half height, and can be dragged up. */
const MAX_UNCOLLAPSED_ROW_COUNT = 3;

interface RegionListPanelProps {
  regions: OfflineRegion[];
  onSelect: (regionId: string) => void;
  onAdd: () => void;
  onHeightChange: (height: number) => void;
}

export function RegionListPanel({
  regions,
  onSelect,
  onAdd,
  onHeightChange,
}: RegionListPanelProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const freeBytes = useFreeStorageBytes();
  const isEmpty = regions.length === 0;

  return (
    <SheetPanel
      collapsedHeight={regions.length > MAX_UNCOLLAPSED_ROW_COUNT ? "55%" : undefined}
      onHeightChange={onHeightChange}
      footer={
        <Button
          icon="add"
          label={t(isEmpty ? "regions.empty.action" : "regions.add")}
          onPress={onAdd}
          testID="regions-add"
        />
      }
      testID="regions-list"
    >
      {isEmpty ? (
        <EmptyState
          isCompact
          icon="cloud-download-outline"
          title={t("regions.empty.title")}
          message={t("regions.empty.message")}
          testID="regions-empty"
        />
      ) : (
        <>
          <View>
            <Text role="heading" variant="smallTitle">
              {t("regions.title")}
            </Text>
            <Text variant="caption">
              {joinFacts([
                t("regions.count", { count: regions.length }),
                t("regions.free", { size: format.bytes(freeBytes).text }),
              ])}
            </Text>
          </View>
          <View>
            {regions.map((region) => (
              <RegionListItem key={region.id} region={region} onPress={() => onSelect(region.id)} />
            ))}
          </View>
        </>
      )}
    </SheetPanel>
  );
}
