import { useRef, useState } from "react";
import type { View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

/** Converts the height of a sheet, which also covers the tab bar, to its overlap with a screen. */
export function useSheetOverlap() {
  const rootFrame = useSafeAreaFrame();
  const screenRef = useRef<View>(null);
  const [screenBottom, setScreenBottom] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);

  const measureScreen = () =>
    screenRef.current?.measure((_x, _y, _width, height, _pageX, pageY) =>
      setScreenBottom(pageY + height),
    );

  return {
    overlap: Math.max(0, screenBottom - (rootFrame.height - sheetHeight)),
    setSheetHeight,
    screenProps: { ref: screenRef, onLayout: measureScreen },
  };
}
