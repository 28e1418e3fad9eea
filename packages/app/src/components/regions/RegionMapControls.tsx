import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../theme";
import { MapOverlay } from "../map";
import { Chip, MapButton } from "../ui";

export function RegionMapControls({
  isPicking,
  onBack,
}: {
  isPicking: boolean;
  onBack: () => void;
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <MapOverlay style={[styles.bar, { top: insets.top + spacing.sm }]}>
      <MapButton
        icon={isPicking ? "close" : "chevron-back"}
        accessibilityLabel={t(isPicking ? "common.close" : "common.back")}
        onPress={onBack}
        testID="regions-back"
      />
      {isPicking && (
        <View style={styles.hint}>
          <Chip tone="floating" label={t("regions.picker.hint")} />
        </View>
      )}
    </MapOverlay>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  hint: { flex: 1, pointerEvents: "none" },
});
