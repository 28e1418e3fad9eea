import { useEffect, useEffectEvent, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useDebouncedCallback } from "use-debounce";

const DEBOUNCE_DELAY_MS = 100;

/**
 * Reports a sheet's height when it stops moving, and 0 when it unmounts. The library's own
 * `onChange` does not fire when the content resizes the sheet.
 */
export function useSheetHeight(onHeightChange?: (height: number) => void) {
  const animatedPosition = useSharedValue(0);
  const [containerHeight, setContainerHeight] = useState(0);
  const [position, setPosition] = useState(0);
  const setPositionDebounced = useDebouncedCallback(setPosition, DEBOUNCE_DELAY_MS);
  const reportHeight = useEffectEvent((height: number) => onHeightChange?.(height));

  useAnimatedReaction(
    () => Math.round(animatedPosition.get()),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setPositionDebounced, current);
    },
    [setPositionDebounced],
  );

  // The position is 0 only before the first layout, because a sheet stays below the top inset.
  const height = position > 0 ? Math.max(0, containerHeight - position) : 0;
  useEffect(() => {
    reportHeight(height);
  }, [height]);
  useEffect(() => () => reportHeight(0), []);

  return {
    animatedPosition,
    onContainerLayout: (event: LayoutChangeEvent) =>
      setContainerHeight(event.nativeEvent.layout.height),
  };
}
