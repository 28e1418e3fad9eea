import type { Peak } from "@toposcope/shared/api";
import { getDistanceM, type LatLon } from "@toposcope/shared/geo";
import countryNames from "countries-list/minimal/countries.en.min.json";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../hooks/useFormat";
import { usePeak } from "../../hooks/usePeak";
import { usePosition } from "../../hooks/usePosition";
import { spacing } from "../../theme";
import { Chip, ErrorBanner, IconButton, Sheet, Skeleton, Stat, StatRow, Text } from "../ui";

interface PeakSheetProps {
  /** What the caller knows already. It shows at once, also when the details cannot load. */
  peak: LatLon & { id: string; name: string; elevationM?: number | null };
  onClose: () => void;
  onHeightChange?: (height: number) => void;
}

const COUNTRY_NAMES: Record<string, string> = countryNames;

function formatRegion({ range, countryCode }: Peak): string {
  return [range, countryCode && COUNTRY_NAMES[countryCode]].filter(Boolean).join(" · ");
}

export function PeakSheet({ peak, onClose, onHeightChange }: PeakSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { position } = usePosition();
  const { data: details, error, isPending, refetch } = usePeak(peak.id);
  const elevationM = details?.elevationM ?? peak.elevationM ?? null;
  const prominenceM = details?.prominenceM ?? null;
  const region = details ? formatRegion(details) : "";

  return (
    <Sheet isOpen onClose={onClose} onHeightChange={onHeightChange} testID="peak-sheet">
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="title" role="heading" testID="peak-name">
            {peak.name}
          </Text>
          {isPending && <Skeleton width={160} height={20} />}
          {region !== "" && (
            <Text variant="subtitle" color="caption">
              {region}
            </Text>
          )}
        </View>
        <IconButton
          icon="close"
          accessibilityLabel={t("common.close")}
          onPress={onClose}
          style={styles.closeButton}
          testID="peak-close"
        />
      </View>
      {details?.protectedArea ? (
        <Chip tone="success" icon="leaf" label={details.protectedArea} />
      ) : null}
      <StatRow>
        {elevationM !== null && (
          <Stat
            {...format.elevation(elevationM)}
            label={t("peak.elevation")}
            testID="peak-elevation"
          />
        )}
        {prominenceM !== null && (
          <Stat {...format.elevation(prominenceM)} label={t("peak.prominence")} />
        )}
        {position && (
          <Stat {...format.distance(getDistanceM(position, peak))} label={t("peak.distance")} />
        )}
      </StatRow>
      {error && !details && <ErrorBanner error={error} onRetry={refetch} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "flex-start" },
  titles: { flex: 1, gap: 2 },
  closeButton: { marginTop: -spacing.xs, marginRight: -spacing.md },
});
