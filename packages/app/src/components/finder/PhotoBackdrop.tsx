import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PhotoLayers } from "../../hooks/finder/useLabelledPhoto";
import { spacing } from "../../theme";
import { Text } from "../ui";
import { overlayColors } from "./scene/sceneColors";

interface PhotoBackdropProps extends PhotoLayers {
  title: string | undefined;
}

/** The still picture and the caption of a labelled photo. */
export function PhotoBackdrop({
  frame,
  attributions,
  title,
  onDisplay,
  onError,
}: PhotoBackdropProps) {
  const { t } = useTranslation();

  return (
    <>
      {frame && (
        <Image
          source={`data:image/jpeg;base64,${frame.jpegBase64}`}
          contentFit="cover"
          cachePolicy="none"
          onDisplay={onDisplay}
          onError={({ error }) => onError(new Error(error))}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View onLayout={frame ? undefined : () => onDisplay()} style={styles.caption}>
        {title !== undefined && (
          <Text variant="control" allowFontScaling={false} style={styles.text}>
            {title}
          </Text>
        )}
        <Text variant="smallLabel" allowFontScaling={false} style={[styles.text, styles.credit]}>
          {[t("finder.photo.credit"), ...attributions].join(" · ")}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: overlayColors.leader,
  },
  text: { color: overlayColors.line },
  credit: { opacity: 0.8 },
});
