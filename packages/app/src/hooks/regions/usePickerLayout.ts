import { useWindowDimensions } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { createFrame } from "../../regions/selection";
import { sizes, spacing } from "../../theme";

const PANEL_CONTROLS_HEIGHT = 124;
const PANEL_TEXT_HEIGHT = 90;
/** At the limit of the panel's text scaling. */
const MAX_PANEL_TEXT_HEIGHT = 150;
const MIN_FRAME_MARGIN = 24;
const INITIAL_FRAME_RATIO = 0.74;

/**
 * The part of the screen in which an area is chosen. It does not follow the panel's measured
 * height: a notice about the selection would move the map, and so change the selection.
 */
export function usePickerLayout() {
  const screen = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();

  // Larger text has both taller and more lines.
  const textHeight = Math.min(PANEL_TEXT_HEIGHT * fontScale ** 2, MAX_PANEL_TEXT_HEIGHT);
  const panelHeight = PANEL_CONTROLS_HEIGHT + textHeight + Math.max(insets.bottom, spacing.lg);
  const maxBottomPadding = 0.6 * screen.height;
  const padding = {
    top: insets.top + spacing.sm + sizes.mapButton,
    bottom: Math.min(panelHeight, maxBottomPadding),
  };
  const { width } = screen;
  const height = screen.height - padding.top - padding.bottom;

  return {
    padding,
    maxBottomPadding,
    origin: { x: width / 2, y: padding.top + height / 2 },
    initialSize: {
      width: width * INITIAL_FRAME_RATIO,
      height: Math.min(width, height) * INITIAL_FRAME_RATIO,
    },
    limits: createFrame({
      width: width - 2 * MIN_FRAME_MARGIN,
      height: height - 2 * MIN_FRAME_MARGIN,
    }),
  };
}
