import type { Station } from "@toposcope/shared/api";
import { getDistanceM } from "@toposcope/shared/geo";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../hooks/useFormat";
import { createStyles, radii, spacing } from "../../theme";
import { joinFacts } from "../details/detailText";
import { Card, Stat, Text } from "../ui";

const MARKER_SIZE = 14;

export function Stations({ bottom, top }: { bottom: Station; top: Station }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const riseM =
    top.elevationM === null || bottom.elevationM === null
      ? null
      : top.elevationM - bottom.elevationM;
  const lengthM = Math.hypot(getDistanceM(bottom, top), riseM ?? 0);

  return (
    <Card style={styles.card}>
      <StationRow end="top" station={top} />
      <View style={styles.row}>
        <View style={styles.markerColumn}>
          <View style={styles.line} />
        </View>
        <Text variant="label" color="primary" style={[styles.text, styles.span]}>
          {joinFacts([
            riseM !== null && t("cableCar.rise", { rise: format.elevation(riseM).text }),
            t("cableCar.length", { length: format.distance(lengthM).text }),
          ])}
        </Text>
      </View>
      <StationRow end="bottom" station={bottom} />
    </Card>
  );
}

function StationRow({ end, station }: { end: "top" | "bottom"; station: Station }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const endName = t(`cableCar.stations.${end}`);

  return (
    <View accessible style={styles.row} testID={`cable-car-${end}`}>
      <View style={styles.markerColumn}>
        <View style={[styles.line, end === "top" && styles.hidden]} />
        <View style={styles.marker} />
        <View style={[styles.line, end === "bottom" && styles.hidden]} />
      </View>
      <View style={styles.text}>
        <Text variant="row">{station.name ?? endName}</Text>
        {station.name !== null && <Text variant="caption">{endName}</Text>}
      </View>
      {station.elevationM !== null && (
        <Stat size="small" {...format.elevation(station.elevationM)} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingVertical: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  markerColumn: { width: MARKER_SIZE, alignSelf: "stretch", alignItems: "center" },
  text: { flex: 1 },
  span: { paddingVertical: 10 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.primary },
  hidden: { opacity: 0 },
}));
