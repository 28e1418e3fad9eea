import type { RegionEstimate } from "@toposcope/shared/api";
import type { Bbox } from "@toposcope/shared/geo";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../hooks/useFormat";
import { radii, spacing } from "../../theme";
import { joinFacts } from "../details/detailText";
import { Chip, Skeleton, Stat, Text } from "../ui";
import { formatDimensions } from "./regionText";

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
          <Chip icon="triangle" label={t("regions.picker.peaks", { count: estimate.peakCount })} />
          <Chip icon="home" label={t("regions.picker.huts", { count: estimate.hutCount })} />
          <Chip icon="train" label={t("regions.picker.lifts", { count: estimate.cableCarCount })} />
        </View>
      ) : (
        <Skeleton width="80%" height={28} radius={radii.pill} />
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
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
