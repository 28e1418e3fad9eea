import type { SteepnessFilter } from "@toposcope/map/mapProtocol";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../providers/ServicesContext";
import { useMapStore } from "../../stores/mapStore";
import { spacing } from "../../theme";
import { Button, ButtonRow, Text } from "../ui";
import { AspectRose } from "./AspectRose";
import { ElevationLimitSlider } from "./ElevationLimitSlider";

export function SteepnessFilterEditor({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { steepnessFilter: filter, updateSteepnessFilter, clearSteepnessFilter } = useMapStore();
  const updateFilter = (changes: Partial<SteepnessFilter>) =>
    updateSteepnessFilter(changes, clock.now());

  return (
    <>
      <View style={styles.titles}>
        <Text variant="heading" role="heading">
          {t("layers.filter.title")}
        </Text>
        <Text variant="caption" color="caption">
          {t("layers.filter.message")}
        </Text>
      </View>
      <View style={styles.controls}>
        <AspectRose
          sectors={filter?.aspectSectors ?? []}
          onChange={(aspectSectors) => updateFilter({ aspectSectors })}
        />
        <View style={styles.sliders}>
          <ElevationLimitSlider
            limit="above"
            elevationM={filter?.minElevationM ?? null}
            onChange={(minElevationM) => updateFilter({ minElevationM })}
          />
          <ElevationLimitSlider
            limit="below"
            elevationM={filter?.maxElevationM ?? null}
            onChange={(maxElevationM) => updateFilter({ maxElevationM })}
          />
        </View>
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t("layers.filter.reset")}
          disabled={!filter}
          onPress={clearSteepnessFilter}
        />
        <Button label={t("layers.filter.done")} onPress={onDone} testID="layers-filter-done" />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 2 },
  controls: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  sliders: { flex: 1, gap: spacing.sm },
});
