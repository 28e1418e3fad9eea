import { getDistanceM, type LatLon } from "@toposcope/shared/geo";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { SUGGESTION_RADIUS_M } from "../../db/map/searchQueries";
import { useNearbyEntries } from "../../hooks/search/useSearch";
import { useRecentSearchStore } from "../../stores/recentSearchStore";
import { showSnackbar } from "../../stores/snackbarStore";
import { sizes, spacing } from "../../theme";
import { EmptyState, ListSkeleton, Text, Touchable } from "../ui";
import { EntrySection, type EntryListProps } from "./EntrySection";

/** What shows while the search field is empty. */
export function SearchSuggestions({
  origin,
  ...listProps
}: EntryListProps & { origin: LatLon | null }) {
  const { t } = useTranslation();
  const recentEntries = useRecentSearchStore((state) => state.entries);
  const nearby = useNearbyEntries(origin);

  const { position } = listProps;
  const isAroundUser = origin && position && getDistanceM(origin, position) < SUGGESTION_RADIUS_M;
  const recentIds = new Set(recentEntries.map((entry) => entry.id));
  const hasNearbyEntries = nearby.entries.length > 0;

  return (
    <>
      <EntrySection
        title={t("search.recent")}
        action={<ClearRecentButton />}
        entries={recentEntries}
        testID="search-recent"
        {...listProps}
      />
      <EntrySection
        title={t(isAroundUser ? "search.nearby" : "search.inMapArea")}
        entries={nearby.entries.filter((entry) => !recentIds.has(entry.id))}
        testID="search-nearby"
        {...listProps}
      />
      {!hasNearbyEntries && nearby.isLoading && <ListSkeleton rowCount={6} />}
      {!hasNearbyEntries && !nearby.isLoading && recentEntries.length === 0 && (
        <EmptyState
          icon="search"
          title={t("search.start.title")}
          message={t("search.start.message")}
          testID="search-start"
        />
      )}
    </>
  );
}

function ClearRecentButton() {
  const { t } = useTranslation();
  const { entries, setEntries } = useRecentSearchStore();

  function clearEntries() {
    setEntries([]);
    // The keyboard would cover the snackbar.
    Keyboard.dismiss();
    showSnackbar({
      message: t("search.recentCleared"),
      action: { label: t("common.undo"), onPress: () => setEntries(entries) },
    });
  }

  return (
    <Touchable onPress={clearEntries} style={styles.clearButton} testID="search-clear-recent">
      <Text variant="control" color="primary" align="right">
        {t("search.clearRecent")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  clearButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    marginVertical: -spacing.md,
  },
});
