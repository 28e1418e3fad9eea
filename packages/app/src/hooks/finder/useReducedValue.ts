import { useCallback } from "react";
import { useDerivedValue, useSharedValue, type DerivedValue } from "react-native-reanimated";

/**
 * Derives a value from `input` and from its own previous value. `reduce` is a memoized worklet.
 * Dependants update in the same frame as `input`, which `useAnimatedReaction` does not guarantee.
 */
export function useReducedValue<Input, State>(
  input: DerivedValue<Input>,
  reduce: (previous: State | null, input: Input) => State,
): DerivedValue<State> {
  const previous = useSharedValue<State | null>(null);

  // As a separate function, it keeps `previous` from becoming an input of the derived value.
  const advanceState = useCallback(
    (value: Input) => {
      "worklet";
      const state = reduce(previous.get(), value);
      previous.set(state);
      return state;
    },
    [previous, reduce],
  );

  return useDerivedValue(() => advanceState(input.get()));
}
