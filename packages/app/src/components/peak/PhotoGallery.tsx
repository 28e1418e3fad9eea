import type { Photo } from "@toposcope/shared/api";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { fonts, radii, spacing } from "../../theme";
import { joinFacts } from "../details/detailText";
import { Text, Touchable } from "../ui";
import { PhotoImage } from "./PhotoImage";
import { PhotoViewer } from "./PhotoViewer";

/** Leaves the edge of the next photo in view. */
const CAROUSEL_WIDTH_RATIO = 0.7;

export function PhotoGallery({ peakName, photos }: { peakName: string; photos: Photo[] }) {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const [openedIndex, setOpenedIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;

  const width =
    photos.length > 1 ? frame.width * CAROUSEL_WIDTH_RATIO : frame.width - 2 * spacing.screen;
  return (
    <View style={styles.gallery} testID="peak-gallery">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + spacing.sm}
        decelerationRate="fast"
        contentContainerStyle={styles.photos}
      >
        {photos.map((photo, index) => (
          <View key={photo.url} style={{ width }}>
            <Touchable
              aria-label={t("peak.photoLabel", { name: peakName })}
              onPress={() => setOpenedIndex(index)}
              style={styles.photo}
              testID="peak-photo"
            >
              <PhotoImage photo={photo} contentFit="cover" />
            </Touchable>
            <Text variant="smallLabel" color="caption" numberOfLines={2} style={styles.credit}>
              {joinFacts([photo.author, photo.license])}
            </Text>
          </View>
        ))}
      </ScrollView>
      {openedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={openedIndex}
          onClose={() => setOpenedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { marginHorizontal: -spacing.screen },
  photos: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  photo: { aspectRatio: 16 / 10, overflow: "hidden", borderRadius: radii.card },
  credit: { paddingTop: 6, fontFamily: fonts.medium },
});
