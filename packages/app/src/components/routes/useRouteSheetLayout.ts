import { useState } from "react";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "../../theme";

/** On a shorter screen the whole sheet would leave too little of the map, so it opens collapsed. */
const MIN_TALL_SCREEN_HEIGHT = 760;
const COLLAPSED_HEIGHT_RATIO = 0.52;

export function useRouteSheetLayout() {
  const { height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState(0);
  const collapsedHeight =
    height < MIN_TALL_SCREEN_HEIGHT ? Math.round(height * COLLAPSED_HEIGHT_RATIO) : undefined;

  return {
    collapsedHeight,
    setSheetHeight,
    /** An expanded sheet slides over the map without moving it. */
    mapPadding: {
      top: insets.top + spacing.sm + sizes.mapButton,
      bottom: Math.min(sheetHeight, collapsedHeight ?? Infinity),
    },
  };
}
