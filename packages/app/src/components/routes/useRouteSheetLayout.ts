import { useState } from "react";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsShortScreen } from "../../hooks/useIsShortScreen";
import { sizes, spacing } from "../../theme";

const COLLAPSED_HEIGHT_RATIO = 0.5;
const BUTTON_ROW_HEIGHT = spacing.sm + sizes.mapButton;

export function useRouteSheetLayout() {
  const { height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const [sheetHeight, setSheetHeight] = useState(0);
  const collapsedHeight = isShortScreen ? Math.round(height * COLLAPSED_HEIGHT_RATIO) : undefined;
  // An expanded sheet slides over the map without moving it.
  const sheetOverlap = Math.min(sheetHeight, collapsedHeight ?? Infinity);
  const mapPadding = {
    top: insets.top + BUTTON_ROW_HEIGHT,
    bottom: sheetOverlap + BUTTON_ROW_HEIGHT,
  };

  return { collapsedHeight, mapPadding, sheetOverlap, setSheetHeight };
}
