import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useIsNarrowScreen } from "../../hooks/useIsNarrowScreen";
import { useMapStore } from "../../stores/mapStore";
import { createStyles, radii, shadows, sizes, spacing } from "../../theme";
import { AccountButton } from "../account/AccountButton";
import { MapOverlay, useMap } from "../map";
import { Icon, Text, Touchable } from "../ui";

export function SearchBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const map = useMap();
  const setCamera = useMapStore((state) => state.setCamera);

  function openSearch() {
    // Search ranks around the stored camera, which is otherwise saved only after a move.
    setCamera(map.getCamera());
    map.retainPage();
    router.navigate("/search");
  }

  return (
    <MapOverlay style={styles.bar}>
      <Touchable onPress={openSearch} style={styles.field} testID="map-search">
        <Icon name="search" color="caption" />
        <Text
          variant={isNarrowScreen ? "body" : "largeBody"}
          color="caption"
          numberOfLines={1}
          style={styles.placeholder}
        >
          {t("search.placeholder")}
        </Text>
      </Touchable>
      <AccountButton />
    </MapOverlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.medium,
  },
  field: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.lg,
  },
  placeholder: { flex: 1 },
}));
