import type { Photo } from "@toposcope/shared/api";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { useBackButton } from "../../hooks/useBackButton";
import { darkTheme, spacing, ThemeContext } from "../../theme";
import { joinFacts } from "../details/detailText";
import { parseWebLink } from "../details/links";
import { openLink } from "../details/openLink";
import { Button, IconButton, Text } from "../ui";
import { PhotoImage } from "./PhotoImage";

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  onClose: () => void;
}

/** Pages through uncropped photos on the whole screen, which is dark in both themes. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  useBackButton(true, onClose);

  return (
    <Portal>
      <ThemeContext value={darkTheme}>
        <StatusBar style="light" />
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          style={styles.viewer}
          testID="photo-viewer"
        >
          <IconButton
            icon="close"
            accessibilityLabel={t("common.close")}
            onPress={onClose}
            style={[styles.closeButton, { top: insets.top }]}
            testID="photo-viewer-close"
          />
          <FlatList
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            data={photos}
            keyExtractor={(photo) => photo.url}
            initialScrollIndex={initialIndex}
            getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
            renderItem={({ item, index }) => (
              <View style={{ width, height, paddingTop: insets.top, paddingBottom: insets.bottom }}>
                <PhotoImage photo={item} contentFit="contain" />
                <PhotoCredit
                  photo={item}
                  pageLabel={t("peak.photoPosition", { number: index + 1, count: photos.length })}
                />
              </View>
            )}
          />
        </View>
      </ThemeContext>
    </Portal>
  );
}

function PhotoCredit({ photo, pageLabel }: { photo: Photo; pageLabel: string }) {
  const { t } = useTranslation();
  const link = parseWebLink(photo.sourceUrl);

  return (
    <View style={styles.credit}>
      <View style={styles.creditText}>
        <Text variant="row">{photo.author}</Text>
        <Text variant="caption">{joinFacts([photo.license, pageLabel])}</Text>
      </View>
      {link && (
        <Button
          variant="secondary"
          size="small"
          icon="open-outline"
          label={t("peak.photoSource")}
          onPress={() => openLink(link)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkTheme.colors.background },
  closeButton: { position: "absolute", right: spacing.sm, zIndex: 1 },
  credit: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.screen },
  creditText: { flex: 1 },
});
