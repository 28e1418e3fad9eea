import { useState } from "react";
import { View, type AccessibilityActionEvent, type StyleProp, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { createStyles, radii, shadows, sizes } from "../../theme";

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 4;
/** Horizontal movement that starts a drag. Vertical movement is left to a scroll view or sheet. */
const DRAG_THRESHOLD = 4;
/** A screen reader crosses the range in at most this many swipes. */
const MAX_ACCESSIBILITY_STEP_COUNT = 60;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface SliderProps {
  value: number;
  min: number;
  max: number;
  step: number;
  /** The value from which the track is filled. Defaults to `min`. */
  origin?: number;
  /** Called during a drag, each time the value reaches another step. */
  onChange: (value: number) => void;
  onChangeEnd?: (value: number) => void;
  accessibilityLabel: string;
  /** The value as a screen reader announces it, with its unit. */
  valueText?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Slider({
  value,
  min,
  max,
  step,
  origin = min,
  onChange,
  onChangeEnd,
  valueText = String(value),
  style,
  ...props
}: SliderProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const travel = Math.max(1, width - THUMB_SIZE);
  const range = Math.max(max - min, step);

  // While dragging, the thumb follows the finger on the UI thread, whatever React is rendering.
  const dragOffset = useSharedValue<number | null>(null);
  const thumbOffset = useDerivedValue(() =>
    clamp(dragOffset.get() ?? ((value - min) / range) * travel, 0, travel),
  );

  function snapValue(rawValue: number): number {
    const steppedValue = min + Math.round((rawValue - min) / step) * step;
    // toFixed removes the binary rounding error of a fractional step.
    return clamp(Number(steppedValue.toFixed(10)), min, max);
  }

  function changeValue(rawValue: number, isFinal: boolean) {
    const nextValue = snapValue(rawValue);
    if (nextValue !== value) onChange(nextValue);
    if (isFinal) onChangeEnd?.(nextValue);
  }

  function handleTouch(x: number, isFinal: boolean) {
    changeValue(min + ((x - THUMB_SIZE / 2) / travel) * range, isFinal);
    if (isFinal) dragOffset.set(null);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const increment = Math.max(step, range / MAX_ACCESSIBILITY_STEP_COUNT);
    changeValue(value + (nativeEvent.actionName === "increment" ? increment : -increment), true);
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => {
      dragOffset.set(x - THUMB_SIZE / 2);
      scheduleOnRN(handleTouch, x, false);
    })
    .onEnd(({ x }) => scheduleOnRN(handleTouch, x, true));
  const tap = Gesture.Tap().onStart(({ x }) => scheduleOnRN(handleTouch, x, true));

  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbOffset.get() }] }));
  const fillStart = (width * (origin - min)) / (max - min || 1);
  const fillStyle = useAnimatedStyle(() => {
    const thumbCenter = thumbOffset.get() + THUMB_SIZE / 2;
    return { left: Math.min(fillStart, thumbCenter), width: Math.abs(thumbCenter - fillStart) };
  });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.slider, style]}
        {...props}
      >
        <View style={styles.track} />
        <Animated.View style={[styles.fill, fillStyle]} />
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slider: { height: sizes.touchTarget, justifyContent: "center" },
  track: { height: TRACK_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.track },
  fill: {
    position: "absolute",
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  thumb: {
    position: "absolute",
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onInverse,
    boxShadow: `${shadows.low}, ${shadows.medium}`,
  },
}));
