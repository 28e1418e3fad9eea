import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { AlignmentControl } from "../../hooks/finder/useAlignment";
import type { FinderModeControl } from "../../hooks/finder/useFinderMode";
import { useIsCompassPoor } from "../../hooks/finder/useIsCompassPoor";
import { isPanoramaComplete, type PanoramaState } from "../../hooks/finder/usePanorama";
import { spacing } from "../../theme";
import { Banner, ErrorBanner } from "../ui";
import { AlignmentNotice } from "./AlignmentNotice";

interface FinderBannerProps {
  panoramaState: PanoramaState;
  modeControl: FinderModeControl | undefined;
  alignmentOutcome: AlignmentControl["outcome"];
  usesCompass: boolean;
}

/** Shows the most urgent problem of a view that otherwise works. */
export function FinderBanner({
  panoramaState,
  modeControl,
  alignmentOutcome,
  usesCompass,
}: FinderBannerProps) {
  const { t } = useTranslation();
  const isCompassPoor = useIsCompassPoor(usesCompass);
  const { panorama, error, retry } = panoramaState;
  const floating = { isFloating: true, style: styles.banner };

  if (alignmentOutcome) return <AlignmentNotice outcome={alignmentOutcome} />;
  if (panorama && error) return <ErrorBanner {...floating} error={error} onRetry={retry} />;
  if (isCompassPoor) {
    return (
      <Banner
        {...floating}
        tone="warning"
        icon="infinite"
        title={t("finder.calibrate.title")}
        message={t("finder.calibrate.message")}
        testID="finder-calibrate-banner"
      />
    );
  }
  if (modeControl?.cameraError) {
    return (
      <Banner
        {...floating}
        tone="danger"
        title={t("finder.cameraFailed.title")}
        message={t("finder.cameraFailed.message")}
        action={{ label: t("common.retry"), onPress: modeControl.showCamera }}
      />
    );
  }
  if (panorama && panorama.eyeElevationM !== null && !isPanoramaComplete(panorama)) {
    return (
      <Banner
        {...floating}
        tone="info"
        icon="cloud-offline-outline"
        title={t("finder.incomplete.title")}
        message={t("finder.incomplete.message")}
        action={{ label: t("common.retry"), onPress: retry }}
        testID="finder-incomplete-banner"
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg },
});
