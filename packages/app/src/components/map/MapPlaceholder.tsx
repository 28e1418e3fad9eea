import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyles } from "../../theme";
import { Chip, RidgeIllustration } from "../ui";

export function MapPlaceholder() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.placeholder} testID="map-loading">
      <RidgeIllustration style={styles.illustration} />
      <Chip tone="floating" isLoading label={t("map.loading")} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  placeholder: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.card,
  },
  illustration: { position: "absolute", inset: 0, opacity: 0.45 },
}));
