import type { NearbyCableCar, Station } from "@toposcope/shared/api";
import { getCableCarDay } from "@toposcope/shared/schedule";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat, type Format } from "../../hooks/useFormat";
import { useNow } from "../../hooks/useNow";
import { useSelectionStore } from "../../stores/selectionStore";
import { spacing } from "../../theme";
import { NextDepartures } from "../cableCar/NextDepartures";
import { Card, Icon, SectionHeading, Text } from "../ui";

export function NearbyCableCars({ cableCars }: { cableCars: NearbyCableCar[] }) {
  const { t } = useTranslation();
  const now = useNow();
  if (cableCars.length === 0) return null;

  const operating = cableCars.filter(
    ({ cableCar }) => getCableCarDay(cableCar, "up", now).state === "operating",
  );
  const operatingFirst = [...new Set([...operating, ...cableCars])];

  return (
    <View>
      <SectionHeading title={t("hut.nearbyCableCars")} />
      <View style={styles.cards}>
        {operatingFirst.map((nearby) => (
          <CableCarCard key={nearby.cableCar.id} {...nearby} />
        ))}
      </View>
    </View>
  );
}

function CableCarCard({ cableCar, distanceM }: NearbyCableCar) {
  const { t } = useTranslation();
  const format = useFormat();
  const setSelection = useSelectionStore((state) => state.setSelection);
  const { id, name, kind, bottom, top } = cableCar;
  const stations = [bottom, top].map((station) => formatStation(station, format));

  return (
    <Card
      onPress={() => setSelection({ kind: "lift", id, name, lat: bottom.lat, lon: bottom.lon })}
      style={styles.card}
      testID="hut-cable-car"
    >
      <View>
        <View style={styles.titleRow}>
          <Text variant="row" style={styles.title}>
            {name || t(`cableCar.kinds.${kind}`)}
          </Text>
          <Text variant="caption">{format.distance(distanceM).text}</Text>
          <Icon name="chevron-forward" size={18} color="caption" />
        </View>
        {stations.every(Boolean) && <Text variant="caption">{stations.join(" → ")}</Text>}
      </View>
      <NextDepartures cableCar={cableCar} />
    </Card>
  );
}

function formatStation({ name, elevationM }: Station, format: Format): string {
  return [name, elevationM !== null && format.elevation(elevationM).text].filter(Boolean).join(" ");
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  title: { flex: 1 },
});
