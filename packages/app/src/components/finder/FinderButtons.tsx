import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { FinderModeControl } from "../../hooks/finder/useFinderMode";
import { spacing } from "../../theme";
import { MapButton } from "../ui";

interface FinderButtonsProps {
  modeControl: FinderModeControl;
  /** Set while the panorama does not follow the compass. */
  onFollowCompass?: () => void;
}

export function FinderButtons({ modeControl, onFollowCompass }: FinderButtonsProps) {
  const { t } = useTranslation();
  const { mode, hasCompass, isCameraAllowed, showCamera, showPanorama } = modeControl;

  if (!hasCompass) return null;
  return (
    <View style={styles.column}>
      {onFollowCompass && (
        <MapButton
          icon="compass-outline"
          accessibilityLabel={t("finder.followCompass")}
          onPress={onFollowCompass}
          testID="finder-follow-compass"
        />
      )}
      {mode === "camera" && (
        <MapButton
          icon="image-outline"
          accessibilityLabel={t("finder.showPanorama")}
          onPress={showPanorama}
          testID="finder-show-panorama"
        />
      )}
      {mode === "panorama" && isCameraAllowed && (
        <MapButton
          icon="videocam-outline"
          accessibilityLabel={t("finder.showCamera")}
          onPress={showCamera}
          testID="finder-show-camera"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
});
