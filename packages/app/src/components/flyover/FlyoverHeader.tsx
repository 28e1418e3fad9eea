import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, sizes, spacing } from "../../theme";
import { Card, FontScaleLimit, MapButton, Text } from "../ui";

export function FlyoverHeader({ title, subtitle }: { title?: string; subtitle?: string }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { top: insets.top + spacing.sm }]}>
      <MapButton
        icon="chevron-back"
        accessibilityLabel={t("common.back")}
        onPress={router.back}
        testID="flyover-back"
      />
      {title !== undefined && (
        <Card variant="floating" style={styles.card}>
          <FontScaleLimit>
            <Text variant="row" role="heading" numberOfLines={1} testID="flyover-title">
              {title}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          </FontScaleLimit>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: "row",
    gap: spacing.sm,
  },
  card: {
    flexShrink: 1,
    minHeight: sizes.mapButton,
    justifyContent: "center",
    gap: 0,
    paddingVertical: 0,
    paddingHorizontal: spacing.screen,
    borderRadius: radii.pill,
  },
});
