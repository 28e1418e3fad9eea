import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 3;
const LAYOUT_ZOOM_STEP = 1.3;

/**
 * Returns the `zoom` for which to lay out the scene. It follows `gesture` in steps, between which
 * `style` scales the scene on the UI thread.
 */
export function usePanoramaZoom(isEnabled: boolean) {
  const [layoutZoom, setLayoutZoom] = useState(1);
  const liveZoom = useSharedValue(1);
  const isZooming = useSharedValue(false);

  useAnimatedReaction(
    () => {
      if (!isZooming.get()) return liveZoom.get();
      return LAYOUT_ZOOM_STEP ** Math.floor(Math.log(liveZoom.get()) / Math.log(LAYOUT_ZOOM_STEP));
    },
    (zoom, previousZoom) => {
      if (zoom !== previousZoom) scheduleOnRN(setLayoutZoom, zoom);
    },
  );

  const pinch = Gesture.Pinch()
    .enabled(isEnabled)
    .onStart(() => isZooming.set(true))
    .onChange(({ scaleChange }) => liveZoom.set(clamp(liveZoom.get() * scaleChange, 1, MAX_ZOOM)))
    .onEnd(() => isZooming.set(false));
  const doubleTap = Gesture.Tap()
    .enabled(isEnabled)
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(() => {
      isZooming.set(true);
      liveZoom.set(
        withTiming(liveZoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM, {}, () => isZooming.set(false)),
      );
    });
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: isEnabled ? Math.max(1, liveZoom.get() / layoutZoom) : 1 }],
  }));

  return { zoom: isEnabled ? layoutZoom : 1, gesture: Gesture.Race(pinch, doubleTap), style };
}
