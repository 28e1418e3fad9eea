import {
  estimateTextWidthPx,
  getMaxLabelLengthPx,
  selectLabelledPeaks,
  shortenPeakName,
  type ControlInsets,
  type Lens,
} from "@toposcope/shared/finder";
import type { VisiblePeak } from "@toposcope/shared/panorama";
import { useMemo } from "react";
import { useWindowDimensions } from "react-native";

import { useFormat } from "../../../hooks/useFormat";

export const LABEL_METRICS = {
  thickness: 24,
  padding: 10,
  gap: 5,
  nameSize: 13,
  elevationSize: 12,
  maxFontScale: 1.3,
} as const;

export interface PeakLabelContent {
  peak: VisiblePeak;
  name: string;
  elevation: string;
  /** An upper bound: the label is as long as its text, and a longer name is truncated. */
  lengthPx: number;
}

/** Returns the text and size of the labels around the whole horizon, most important first. */
export function usePeakLabels(peaks: VisiblePeak[], lens: Lens, insets: ControlInsets) {
  const format = useFormat();
  const fontScale = Math.min(useWindowDimensions().fontScale, LABEL_METRICS.maxFontScale);
  const thicknessPx = Math.round(LABEL_METRICS.thickness * Math.max(1, fontScale));
  const maxLengthPx = getMaxLabelLengthPx(lens.height - insets.top - insets.bottom, thicknessPx);

  const contents = useMemo(
    () =>
      selectLabelledPeaks(peaks, lens.focalPx, thicknessPx).map((peak): PeakLabelContent => {
        const { padding, gap, nameSize, elevationSize } = LABEL_METRICS;
        const name = shortenPeakName(peak.name);
        const elevation = format.elevation(peak.elevationM).text;
        const textWidthPx =
          estimateTextWidthPx(name, nameSize) + estimateTextWidthPx(elevation, elevationSize);
        const lengthPx = Math.min(maxLengthPx, textWidthPx * fontScale + gap + 2 * padding);
        return { peak, name, elevation, lengthPx };
      }),
    [fontScale, format, lens.focalPx, maxLengthPx, peaks, thicknessPx],
  );

  return { contents, thicknessPx };
}
