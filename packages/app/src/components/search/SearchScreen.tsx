import type { CatalogEntry } from "@toposcope/shared/api";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePosition } from "../../hooks/usePosition";
import { useMapStore } from "../../stores/mapStore";
import { useRecentSearchStore } from "../../stores/recentSearchStore";
import { showOnMap } from "../../stores/selectionStore";
import { spacing } from "../../theme";
import { IconButton, Screen } from "../ui";
import { SearchField } from "./SearchField";
import { SearchResults } from "./SearchResults";
import { SearchSuggestions } from "./SearchSuggestions";

/** Further out, results are ranked around the user instead of the centre of the map. */
const MIN_MAP_ORIGIN_ZOOM = 7;

function selectEntry(entry: CatalogEntry) {
  const { id, kind, name, lat, lon, elevationM } = entry;
  Keyboard.dismiss();
  showOnMap({ kind: kind === "cableCar" ? "lift" : kind, id, name, lat, lon, elevationM });
  useRecentSearchStore.getState().addEntry(entry);
}

export function SearchScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { position } = usePosition();
  const camera = useMapStore((state) => state.camera);
  const [text, setText] = useState("");

  const query = text.trim();
  const origin = camera && camera.zoom >= MIN_MAP_ORIGIN_ZOOM ? camera.center : position;
  const listProps = { origin, position, onSelect: selectEntry };

  return (
    <Screen isScrollable={false} testID="search-screen">
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t("common.back")}
          onPress={() => router.back()}
          testID="screen-back"
        />
        <SearchField text={text} placeholder={t("search.placeholder")} onChange={setText} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {query ? (
          <SearchResults query={query} {...listProps} />
        ) : (
          <SearchSuggestions {...listProps} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
});
