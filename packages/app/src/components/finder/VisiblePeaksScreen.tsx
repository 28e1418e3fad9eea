import type { VisiblePeak } from "@toposcope/shared/panorama";
import { foldText, listFoldedWords } from "@toposcope/shared/search";
import { Redirect, router } from "expo-router";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useUnlockedPeaks } from "../../hooks/entitlement/useUnlockedPeaks";
import { useFormat } from "../../hooks/useFormat";
import { usePeakListStore, type PeakListRequest } from "../../stores/peakListStore";
import { createStyles, radii, spacing } from "../../theme";
import { joinFacts } from "../details/detailText";
import { UnlockPeaksChip } from "../paywall/UnlockChips";
import { SearchField } from "../search/SearchField";
import { EmptyState, ListRow, Screen, Text } from "../ui";

export function VisiblePeaksScreen() {
  const request = usePeakListStore((state) => state.request);

  return request ? <VisiblePeakList {...request} /> : <Redirect href="/finder" />;
}

function VisiblePeakList({ panorama, onSelect }: PeakListRequest) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { peaks, lockedPeakCount } = useUnlockedPeaks(panorama);
  const [query, setQuery] = useState("");
  const foldedNames = useMemo(() => peaks.map((peak) => foldText(peak.name)), [peaks]);
  const words = listFoldedWords(query);
  const matches = peaks.filter((_, index) =>
    words.every((word) => foldedNames[index]!.includes(word)),
  );

  function selectPeak(peak: VisiblePeak) {
    Keyboard.dismiss();
    router.back();
    onSelect(peak);
  }

  return (
    <Screen
      title={t("finder.list.count", { count: panorama.peaks.length })}
      onBack={() => router.back()}
      isScrollable={false}
      testID="visible-peaks-screen"
    >
      <View style={styles.searchRow}>
        <SearchField
          text={query}
          onChange={setQuery}
          placeholder={t("finder.list.search")}
          autoFocus={false}
        />
      </View>
      <FlatList
        data={matches}
        keyExtractor={(peak) => peak.id}
        renderItem={({ item }) => <VisiblePeakRow peak={item} onPress={() => selectPeak(item)} />}
        ListHeaderComponent={
          lockedPeakCount > 0 ? (
            <UnlockPeaksChip tone="success" lockedPeakCount={lockedPeakCount} />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            isCompact
            style={styles.empty}
            icon="eye-off-outline"
            title={t("finder.list.empty.title")}
            message={t("finder.list.empty.message")}
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      />
    </Screen>
  );
}

function VisiblePeakRow({ peak, onPress }: { peak: VisiblePeak; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const distance = format.distance(peak.distanceM).text;

  return (
    <ListRow
      leading={
        <View style={styles.direction}>
          <Text variant="label" color="textSecondary" allowFontScaling={false}>
            {format.compassPoint(peak.azimuthDeg, 8)}
          </Text>
        </View>
      }
      title={peak.name}
      subtitle={joinFacts([
        format.elevation(peak.elevationM).text,
        t("finder.peakDistance", { distance }),
      ])}
      onPress={onPress}
      testID="visible-peak-row"
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  searchRow: { flexDirection: "row", paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.screen },
  empty: { marginTop: spacing.xl },
  direction: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
