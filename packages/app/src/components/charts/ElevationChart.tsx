import { findSampleAt, type ElevationSample } from "@toposcope/shared/route";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View, type AccessibilityActionEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useFormat, type Format } from "../../hooks/useFormat";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { createStyles, radii, spacing } from "../../theme";
import { Text } from "../ui";
import { CHART_MARGIN, computeChartLayout } from "./chartLayout";
import { ElevationPlot } from "./ElevationPlot";

/** Horizontal movement that starts a drag. Vertical movement is left to a scroll view or sheet. */
const DRAG_THRESHOLD = 4;
const CURSOR_SIZE = 12;
const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface ElevationChartProps {
  /** Samples that have a `slopeDeg` colour the area. Keep the array's identity between renders. */
  samples: ElevationSample[];
  cursorDistanceM?: number | null;
  /** Called with the sample under the finger during a tap or drag. */
  onCursorChange?: (sample: ElevationSample) => void;
  /** Tints the line and the area. */
  color?: string;
  height?: number;
  testID?: string;
}

export function ElevationChart({
  samples,
  cursorDistanceM = null,
  onCursorChange,
  color,
  height = 112,
  testID,
}: ElevationChartProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const [{ width }, handleLayout] = useLayoutSize();
  const layout = useMemo(
    () => computeChartLayout(samples, { width, height }, format.unitSystem),
    [format.unitSystem, height, samples, width],
  );
  const cursor = cursorDistanceM === null ? undefined : findSampleAt(samples, cursorDistanceM);
  const cursorX = layout.xScale(cursorDistanceM ?? 0);

  function moveCursor(x: number) {
    const sample = findSampleAt(samples, layout.xScale.invert(x));
    if (sample) onCursorChange?.(sample);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === "increment" ? 1 : -1;
    moveCursor(cursorX + (direction * width) / ACCESSIBILITY_STEP_COUNT);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => moveCursor(x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => moveCursor(x));

  if (samples.every(({ elevationM }) => elevationM === null)) {
    return (
      <View style={[styles.placeholder, { height }]} testID={testID}>
        <Text variant="caption">{t("chart.noElevation")}</Text>
      </View>
    );
  }
  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        accessibilityRole={onCursorChange ? "adjustable" : "image"}
        accessibilityLabel={t("chart.label")}
        aria-valuetext={cursor && formatSample(cursor, format)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}
        style={{ height }}
        testID={testID}
      >
        {width > 0 && <ElevationPlot layout={layout} width={width} height={height} color={color} />}
        {cursor && (
          <>
            <View style={[styles.cursorLine, { left: cursorX }]} />
            {cursor.elevationM !== null && (
              <View
                style={[styles.cursorDot, { left: cursorX, top: layout.yScale(cursor.elevationM) }]}
              />
            )}
            <View
              style={[
                styles.readout,
                cursorX > width / 2 ? { right: width - cursorX } : { left: cursorX },
              ]}
            >
              <Text variant="smallLabel" color="onInverse" numberOfLines={1}>
                {formatSample(cursor, format)}
              </Text>
            </View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

function formatSample(
  { distanceM, elevationM, slopeDeg }: ElevationSample,
  format: Format,
): string {
  const parts = [format.distance(distanceM).text];
  if (elevationM !== null) parts.push(format.elevation(elevationM).text);
  if (typeof slopeDeg === "number") parts.push(`${format.number(slopeDeg)}°`);
  return parts.join(" · ");
}

const useStyles = createStyles(({ colors }) => ({
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  cursorLine: {
    position: "absolute",
    top: 0,
    bottom: CHART_MARGIN.bottom,
    width: 1,
    backgroundColor: colors.text,
  },
  cursorDot: {
    position: "absolute",
    width: CURSOR_SIZE,
    height: CURSOR_SIZE,
    margin: -CURSOR_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  readout: {
    position: "absolute",
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inverse,
  },
}));
