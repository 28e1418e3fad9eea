import type { Photo } from "@toposcope/shared/api";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { usePhotoUri } from "../../hooks/details/usePhotoUri";
import { createStyles, spacing } from "../../theme";
import { Icon, Skeleton, Text } from "../ui";

/** Fills its parent. */
export function PhotoImage({
  photo,
  contentFit,
}: {
  photo: Photo;
  contentFit: "cover" | "contain";
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: uri, isPending } = usePhotoUri(photo);

  if (uri)
    return (
      <Image
        source={{ uri }}
        contentFit={contentFit}
        cachePolicy="none"
        style={styles.fill}
        testID="photo-image"
      />
    );
  if (isPending) return <Skeleton radius={0} style={styles.fill} />;
  return (
    <View style={[styles.fill, styles.placeholder]}>
      <Icon name="image-outline" size={28} color="caption" />
      <Text variant="caption" align="center">
        {t("peak.photoUnavailable")}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.lg,
    backgroundColor: colors.card,
  },
}));
