import { useSafeAreaFrame } from "react-native-safe-area-context";

const MIN_TALL_SCREEN_HEIGHT = 760;

/** True where a route's whole sheet would leave too little of the map, so that it opens collapsed. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < MIN_TALL_SCREEN_HEIGHT;
}
