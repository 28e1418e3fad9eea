import type { CatalogEntry } from "@toposcope/shared/api";
import { getDistanceM, type LatLon } from "@toposcope/shared/geo";
import { findMatchingAlternateName } from "@toposcope/shared/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../hooks/useFormat";
import { radii, spacing, useTheme, type ColorName } from "../../theme";
import { joinFacts } from "../details/detailText";
import { Icon, SectionHeading, Text, Touchable, type IconName } from "../ui";

const KIND_SYMBOLS: Record<
  CatalogEntry["kind"],
  { icon: IconName; color: ColorName; tint: ColorName }
> = {
  peak: { icon: "triangle", color: "textSecondary", tint: "card" },
  hut: { icon: "home", color: "primary", tint: "successTint" },
  cableCar: { icon: "train", color: "info", tint: "infoTint" },
  place: { icon: "location", color: "warning", tint: "warningTint" },
};

export interface EntryListProps {
  /** Distances are measured from here. */
  position: LatLon | null;
  onSelect: (entry: CatalogEntry) => void;
}

interface EntrySectionProps extends EntryListProps {
  title?: string;
  /** A control at the end of the heading. */
  action?: ReactNode;
  entries: CatalogEntry[];
  query?: string;
  testID: string;
}

export function EntrySection({
  title,
  action,
  entries,
  testID,
  query = "",
  ...rowProps
}: EntrySectionProps) {
  if (entries.length === 0) return null;

  return (
    <View testID={testID}>
      {title !== undefined && <SectionHeading title={title} trailing={action} />}
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} query={query} {...rowProps} />
      ))}
    </View>
  );
}

function EntryRow({
  entry,
  query,
  position,
  onSelect,
}: EntryListProps & { entry: CatalogEntry; query: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const { kind, name, elevationM, area } = entry;
  const { icon, color, tint } = KIND_SYMBOLS[kind];
  const alternateName = findMatchingAlternateName(entry, query);

  return (
    <Touchable onPress={() => onSelect(entry)} style={styles.row} testID="search-row">
      <View style={[styles.symbol, { backgroundColor: colors[tint] }]}>
        <Icon name={icon} size={18} color={color} />
      </View>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="row" numberOfLines={2} style={styles.text}>
            {name}
            {alternateName !== null && <Text variant="subtitle">{` (${alternateName})`}</Text>}
          </Text>
          {position && (
            <Text variant="caption" style={styles.distance}>
              {format.distance(getDistanceM(position, entry)).text}
            </Text>
          )}
        </View>
        <Text variant="caption" numberOfLines={2}>
          {joinFacts([
            t(`search.kinds.${kind}`),
            elevationM !== null && format.elevation(elevationM).text,
            area,
          ])}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.sm },
  symbol: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
  text: { flex: 1, minWidth: 0 },
  distance: { flexShrink: 0 },
  titleRow: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
});
