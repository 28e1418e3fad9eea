import { PANORAMA_RADIUS_M, type VisiblePeak } from "@toposcope/shared/panorama";
import { useTranslation } from "react-i18next";

import { useLimitTexts } from "../../hooks/entitlement/useLimitTexts";
import { useUnlockedPeaks } from "../../hooks/entitlement/useUnlockedPeaks";
import { isPanoramaComplete, type PanoramaState } from "../../hooks/finder/usePanorama";
import { useErrorText } from "../../hooks/useErrorText";
import { useFormat } from "../../hooks/useFormat";
import type { FinderMode } from "../../stores/finderStore";
import { PeakRow, StatusRow } from "./SummaryRows";

export interface FinderSummaryProps {
  panoramaState: PanoramaState;
  mode: FinderMode;
  focusedPeakId: string | null;
  onPeakPress: (peak: VisiblePeak) => void;
}

/** Shows the focused peak, or the reason why there is none. */
export function FinderSummary({
  panoramaState,
  mode,
  focusedPeakId,
  onPeakPress,
}: FinderSummaryProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const getErrorText = useErrorText();
  const { viewpoint, panorama, error, retry } = panoramaState;
  const { peaks: unlockedPeaks } = useUnlockedPeaks(panorama);
  const limitTexts = useLimitTexts();

  if (!viewpoint) {
    return <StatusRow title={t("finder.locating.title")} message={t("finder.locating.message")} />;
  }
  if (!panorama && error) {
    const { title, message } = getErrorText(error);
    return (
      <StatusRow icon="alert-circle-outline" title={title} message={message} onRetry={retry} />
    );
  }
  if (!panorama) {
    const radius = format.distance(PANORAMA_RADIUS_M).text;
    return (
      <StatusRow
        title={t("finder.computing.title")}
        message={t("finder.computing.message", { radius })}
      />
    );
  }
  if (panorama.peaks.length === 0 && !isPanoramaComplete(panorama)) {
    return (
      <StatusRow
        icon="cloud-offline-outline"
        title={t("finder.notLoaded.title")}
        message={t("finder.notLoaded.message")}
        onRetry={retry}
      />
    );
  }
  if (panorama.peaks.length === 0) {
    const cause = panorama.eyeElevationM === null ? "notCovered" : "noPeaks";
    return (
      <StatusRow
        icon="eye-off-outline"
        title={t(`finder.${cause}.title`)}
        message={t(`finder.${cause}.message`)}
      />
    );
  }
  if (unlockedPeaks.length === 0) {
    return (
      <StatusRow
        icon="lock-closed-outline"
        title={t("paywall.locks.allPeaks.title", limitTexts)}
        message={t("paywall.locks.allPeaks.message")}
      />
    );
  }

  const peak = unlockedPeaks.find(({ id }) => id === focusedPeakId);
  if (peak) return <PeakRow peak={peak} onPress={() => onPeakPress(peak)} />;
  return (
    <StatusRow
      isSingleLine
      icon="scan-outline"
      title={t("finder.noPeaksInView.title")}
      message={t(`finder.noPeaksInView.${mode}`)}
    />
  );
}
