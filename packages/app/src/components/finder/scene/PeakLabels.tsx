import {
  EMPTY_LABEL_LAYOUT,
  getPxPerDeg,
  layOutLabels,
  type ControlInsets,
  type Label,
  type LabelLayout,
  type Pose,
} from "@toposcope/shared/finder";
import { normalizeSignedAngle } from "@toposcope/shared/geo";
import type { VisiblePeak } from "@toposcope/shared/panorama";
import { useCallback, useEffect, useMemo } from "react";
import { useDerivedValue } from "react-native-reanimated";

import { MOUNT_MARGIN_DEG, useCoarseAzimuth } from "../../../hooks/finder/useCoarseAzimuth";
import { useReducedValue } from "../../../hooks/finder/useReducedValue";
import { useSharedValueState } from "../../../hooks/finder/useSharedValueState";
import { PeakLabel } from "./PeakLabel";
import type { SceneCamera } from "./sceneCamera";
import { usePeakLabels, type PeakLabelContent } from "./usePeakLabels";

export interface PeakLabelsProps extends SceneCamera {
  peaks: VisiblePeak[];
  insets: ControlInsets;
  onPeakPress: (peak: VisiblePeak) => void;
  /** Reports the labelled peak nearest the centre, or null when no label is visible. */
  onFocusChange: (peakId: string | null) => void;
}

/** Keeps the data that is copied to the UI thread small. */
function toLabel({ peak, lengthPx }: PeakLabelContent): Label {
  return { id: peak.id, azimuthDeg: peak.azimuthDeg, altitudeDeg: peak.altitudeDeg, lengthPx };
}

export function PeakLabels({
  peaks,
  pose,
  lens,
  insets,
  onPeakPress,
  onFocusChange,
}: PeakLabelsProps) {
  const { contents, thicknessPx } = usePeakLabels(peaks, lens, insets);
  const labels = useMemo(() => contents.map(toLabel), [contents]);
  const updateLayout = useCallback(
    (previous: LabelLayout | null, currentPose: Pose) => {
      "worklet";
      const viewport = { lens, insets, thicknessPx };
      return layOutLabels(labels, currentPose, viewport, previous ?? EMPTY_LABEL_LAYOUT);
    },
    [insets, labels, lens, thicknessPx],
  );
  const layout = useReducedValue(pose, updateLayout);
  const focusedId = useSharedValueState(useDerivedValue(() => layout.get().focusedId));
  const azimuthDeg = useCoarseAzimuth(pose);

  useEffect(() => {
    onFocusChange(focusedId);
  }, [focusedId, onFocusChange]);

  if (azimuthDeg === null) return null;

  const mountRangeDeg =
    Math.max(lens.width, lens.height) / 2 / getPxPerDeg(lens) + MOUNT_MARGIN_DEG;
  return contents
    .filter(
      ({ peak }) => Math.abs(normalizeSignedAngle(peak.azimuthDeg - azimuthDeg)) < mountRangeDeg,
    )
    .map((content) => (
      <PeakLabel
        key={content.peak.id}
        content={content}
        thicknessPx={thicknessPx}
        layout={layout}
        isFocused={content.peak.id === focusedId}
        onPress={onPeakPress}
      />
    ));
}
