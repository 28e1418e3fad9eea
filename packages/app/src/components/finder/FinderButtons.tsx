import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { FinderModeControl } from "../../hooks/finder/useFinderMode";
import type { SunControl } from "../../hooks/finder/useSunPath";
import { useIsNarrowScreen } from "../../hooks/useIsNarrowScreen";
import { spacing } from "../../theme";
import { MapButton, Spinner } from "../ui";

interface FinderButtonsProps {
  modeControl: FinderModeControl | undefined;
  sunControl: SunControl;
  hasTerrain: boolean;
  isSharingPhoto: boolean;
  onSharePhoto: () => void;
  /** Set while the panorama does not follow the compass. */
  onFollowCompass?: () => void;
}

export function FinderButtons(props: FinderButtonsProps) {
  const { modeControl, sunControl, hasTerrain, isSharingPhoto, onSharePhoto, onFollowCompass } =
    props;
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const showsSun = sunControl.dayOffset !== null;

  return (
    <View style={[styles.buttons, isNarrowScreen && styles.row]}>
      {onFollowCompass && (
        <MapButton
          icon="compass-outline"
          accessibilityLabel={t("finder.followCompass")}
          onPress={onFollowCompass}
          testID="finder-follow-compass"
        />
      )}
      {modeControl?.hasCompass && <ModeButton modeControl={modeControl} />}
      {hasTerrain && (
        <>
          <MapButton
            icon={isSharingPhoto ? undefined : "camera-outline"}
            accessibilityLabel={t("finder.photo.action")}
            disabled={isSharingPhoto}
            onPress={onSharePhoto}
            testID="finder-photo"
          >
            {isSharingPhoto && <Spinner />}
          </MapButton>
          <MapButton
            icon={showsSun ? "sunny" : "sunny-outline"}
            accessibilityLabel={t("finder.sun.action")}
            isSelected={showsSun}
            onPress={() => sunControl.setDayOffset(showsSun ? null : 0)}
            testID="finder-sun"
          />
        </>
      )}
    </View>
  );
}

function ModeButton({ modeControl }: { modeControl: FinderModeControl }) {
  const { t } = useTranslation();
  const { mode, isCameraAllowed, showCamera, showPanorama } = modeControl;

  if (mode === "camera") {
    return (
      <MapButton
        icon="image-outline"
        accessibilityLabel={t("finder.showPanorama")}
        onPress={showPanorama}
        testID="finder-show-panorama"
      />
    );
  }
  if (!isCameraAllowed) return null;
  return (
    <MapButton
      icon="videocam-outline"
      accessibilityLabel={t("finder.showCamera")}
      onPress={showCamera}
      testID="finder-show-camera"
    />
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  // On a small phone a column would reach into the labels.
  row: { flexDirection: "row" },
});
