import {
  estimateTextWidthPx,
  getMaxLabelLengthPx,
  getNeighborDistancesPx,
  selectLabelledPeaks,
  shortenPeakName,
  type ControlInsets,
  type Lens,
} from "@toposcope/shared/finder";
import type { VisiblePeak } from "@toposcope/shared/panorama";
import { useMemo } from "react";
import { useWindowDimensions, type Insets } from "react-native";

import { useFormat } from "../../../hooks/useFormat";
import { sizes, spacing } from "../../../theme";

export const MAX_LABEL_FONT_SCALE = 1.3;

const MIN_REGULAR_SCREEN_WIDTH = 360;
const REGULAR_METRICS = { thickness: 24, padding: 10, gap: 5, nameSize: 13, elevationSize: 12 };
const COMPACT_METRICS = { thickness: 21, padding: 7, gap: 3, nameSize: 11.5, elevationSize: 10 };

export interface PeakLabelContent {
  peak: VisiblePeak;
  name: string;
  elevation: string;
  /** False on a small screen when the name needs the room. */
  showsElevation: boolean;
  metrics: typeof REGULAR_METRICS;
  /** An upper bound: the label is as long as its text, and a longer name is truncated. */
  lengthPx: number;
  hitSlop: Insets;
}

/** Widens a label to a full touch target, or halfway to a neighbour. Its top edge faces left. */
function getHitSlop(distancesPx: { left: number; right: number }, thicknessPx: number): Insets {
  const getMargin = (distancePx: number) =>
    (Math.min(sizes.touchTarget, distancePx) - thicknessPx) / 2;
  return {
    top: getMargin(distancesPx.left),
    bottom: getMargin(distancesPx.right),
    left: spacing.md,
    right: spacing.md,
  };
}

/** Returns the text and size of the labels around the whole horizon, most important first. */
export function usePeakLabels(peaks: VisiblePeak[], lens: Lens, insets: ControlInsets) {
  const format = useFormat();
  const metrics = lens.width < MIN_REGULAR_SCREEN_WIDTH ? COMPACT_METRICS : REGULAR_METRICS;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
  const thicknessPx = Math.round(metrics.thickness * Math.max(1, fontScale));
  const maxLengthPx = getMaxLabelLengthPx(lens.height - insets.top - insets.bottom, thicknessPx);

  const contents = useMemo(() => {
    const labelledPeaks = selectLabelledPeaks(peaks, lens.focalPx, thicknessPx);
    return labelledPeaks.map((peak): PeakLabelContent => {
      const { padding, gap, nameSize, elevationSize } = metrics;
      const name = shortenPeakName(peak.name);
      const elevation = format.elevation(peak.elevationM).text;
      const textWidthPx =
        estimateTextWidthPx(name, nameSize) + estimateTextWidthPx(elevation, elevationSize);
      const fullLengthPx = textWidthPx * fontScale + gap + 2 * padding;
      const showsElevation = metrics === REGULAR_METRICS || fullLengthPx <= maxLengthPx;
      const lengthPx = Math.min(maxLengthPx, fullLengthPx);
      const distancesPx = getNeighborDistancesPx(peak, labelledPeaks, lens.focalPx);
      const hitSlop = getHitSlop(distancesPx, thicknessPx);
      return { peak, name, elevation, showsElevation, metrics, lengthPx, hitSlop };
    });
  }, [fontScale, format, lens.focalPx, maxLengthPx, metrics, peaks, thicknessPx]);

  return { contents, thicknessPx };
}
