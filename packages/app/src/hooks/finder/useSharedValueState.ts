import { useState } from "react";
import { useAnimatedReaction, type DerivedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

/** Mirrors a shared value that changes rarely into React state. Null before the first update. */
export function useSharedValueState<Value extends number | string | null>(
  sharedValue: DerivedValue<Value>,
): Value | null {
  const [state, setState] = useState<Value | null>(null);

  useAnimatedReaction(
    () => sharedValue.get(),
    (value, previousValue) => {
      if (value !== previousValue) scheduleOnRN(setState, value);
    },
  );
  return state;
}
