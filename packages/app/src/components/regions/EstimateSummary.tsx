import type { RegionEstimate } from "@toposcope/shared/api";
import type { Bbox } from "@toposcope/shared/geo";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../hooks/useFormat";
import { radii, spacing } from "../../theme";
import { joinFacts } from "../details/detailText";
import { Chip, Skeleton, Stat, Text } from "../ui";
import { formatDimensions } from "./regionText";

const COUNT_CHIPS = [
  { field: "peakCount", icon: "triangle", key: "peaks" },
  { field: "hutCount", icon: "home", key: "huts" },
  { field: "cableCarCount", icon: "train", key: "lifts" },
] as const;
/** The row keeps this height while it is loading or empty, so that the sheet does not jump. */
const CHIP_HEIGHT = 28;

interface EstimateHeadingProps {
  name: string;
  bbox: Bbox;
  freeBytes: number;
  sizeBytes: number | undefined;
  isLoading: boolean;
}

export function EstimateHeading({
  name,
  bbox,
  freeBytes,
  sizeBytes,
  isLoading,
}: EstimateHeadingProps) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <Text role="heading" variant="heading" numberOfLines={1} testID="regions-name">
          {name}
        </Text>
        <Text variant="caption" testID="regions-dimensions">
          {joinFacts([
            formatDimensions(bbox, format.unitSystem),
            t("regions.free", { size: format.bytes(freeBytes).text }),
          ])}
        </Text>
      </View>
      {sizeBytes !== undefined && (
        <Stat
          {...format.bytes(sizeBytes)}
          style={isLoading && styles.outdated}
          testID="regions-size"
        />
      )}
      {sizeBytes === undefined && isLoading && <Skeleton width={64} height={28} />}
    </View>
  );
}

export function EstimateContents({ estimate }: { estimate: RegionEstimate | undefined }) {
  const { t } = useTranslation();

  return (
    <View style={styles.contents}>
      {estimate ? (
        <View style={styles.chips}>
          {COUNT_CHIPS.filter(({ field }) => estimate[field] > 0).map(({ field, icon, key }) => (
            <Chip
              key={key}
              icon={icon}
              label={t(`regions.picker.${key}`, { count: estimate[field] })}
            />
          ))}
        </View>
      ) : (
        <Skeleton width="80%" height={CHIP_HEIGHT} radius={radii.pill} />
      )}
      <Text variant="caption">{t("regions.picker.contents")}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
  outdated: { opacity: 0.4 },
  contents: { gap: spacing.sm, marginTop: -spacing.xs },
  chips: { minHeight: CHIP_HEIGHT, flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
