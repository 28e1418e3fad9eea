import { useState } from "react";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "../../theme";

/** On a shorter screen the whole sheet would leave too little of the map, so it opens collapsed. */
const MIN_TALL_SCREEN_HEIGHT = 760;
const COLLAPSED_HEIGHT_RATIO = 0.52;
const BUTTON_ROW_HEIGHT = spacing.sm + sizes.mapButton;

export function useRouteSheetLayout() {
  const { height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState(0);
  const collapsedHeight =
    height < MIN_TALL_SCREEN_HEIGHT ? Math.round(height * COLLAPSED_HEIGHT_RATIO) : undefined;
  // An expanded sheet slides over the map without moving it.
  const sheetOverlap = Math.min(sheetHeight, collapsedHeight ?? Infinity);
  const mapPadding = {
    top: insets.top + BUTTON_ROW_HEIGHT,
    bottom: sheetOverlap + BUTTON_ROW_HEIGHT,
  };

  return { collapsedHeight, mapPadding, sheetOverlap, setSheetHeight };
}
