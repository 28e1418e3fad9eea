import type { ScreenPoint } from "@toposcope/map/mapProtocol";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import type { Corner, Frame } from "../../regions/selection";
import { createStyles, radii, shadows, sizes } from "../../theme";
import { lightColors } from "../../theme/colors";

const CORNERS = [
  { name: "northWest", xEdge: "left", yEdge: "top" },
  { name: "northEast", xEdge: "right", yEdge: "top" },
  { name: "southWest", xEdge: "left", yEdge: "bottom" },
  { name: "southEast", xEdge: "right", yEdge: "bottom" },
] as const;

const OUTWARD_SIGNS = { left: -1, top: -1, right: 1, bottom: 1 };
const ACCESSIBILITY_STEP = 20;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface SelectionFrameProps {
  frame: Frame;
  /** The screen position of the camera's centre. */
  origin: ScreenPoint;
  isValid: boolean;
  onCornerMove: (corner: Corner, offset: ScreenPoint) => void;
}

/** Dims the map around `frame`. Only the corners take touches, so the map moves beneath it. */
export function SelectionFrame({ frame, origin, ...handleProps }: SelectionFrameProps) {
  const styles = useStyles();
  const left = origin.x + frame.left;
  const top = origin.y + frame.top;
  const width = frame.right - frame.left;
  const height = frame.bottom - frame.top;

  return (
    <>
      <View style={styles.mask}>
        <View style={[styles.shade, { top: 0, left: 0, right: 0, height: top }]} />
        <View style={[styles.shade, { top: top + height, left: 0, right: 0, bottom: 0 }]} />
        <View style={[styles.shade, { top, height, left: 0, width: left }]} />
        <View style={[styles.shade, { top, height, left: left + width, right: 0 }]} />
        <View style={[styles.border, { left, top, width, height }]} />
      </View>
      {CORNERS.map((corner) => (
        <CornerHandle
          key={corner.name}
          corner={corner}
          center={{ x: origin.x + frame[corner.xEdge], y: origin.y + frame[corner.yEdge] }}
          {...handleProps}
        />
      ))}
    </>
  );
}

interface CornerHandleProps extends Pick<SelectionFrameProps, "isValid" | "onCornerMove"> {
  corner: (typeof CORNERS)[number];
  center: ScreenPoint;
}

function CornerHandle({ corner, center, isValid, onCornerMove }: CornerHandleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const drag = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => onCornerMove(corner, { x: changeX, y: changeY }));

  function moveOutward(distance: number) {
    onCornerMove(corner, {
      x: OUTWARD_SIGNS[corner.xEdge] * distance,
      y: OUTWARD_SIGNS[corner.yEdge] * distance,
    });
  }

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={t(`regions.picker.corners.${corner.name}`)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveOutward(
            nativeEvent.actionName === "increment" ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP,
          )
        }
        style={[styles.target, { left: center.x, top: center.y }]}
        testID={`regions-corner-${corner.name}`}
      >
        <View style={[styles.handle, !isValid && styles.invalidHandle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  mask: { position: "absolute", inset: 0, pointerEvents: "none" },
  // The dark theme's backdrop would hide its dimmed map.
  shade: { position: "absolute", backgroundColor: lightColors.backdrop },
  border: { position: "absolute", borderWidth: 2, borderColor: colors.onInverse },
  target: {
    position: "absolute",
    width: sizes.mapButton,
    height: sizes.mapButton,
    margin: -sizes.mapButton / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  handle: {
    width: 22,
    height: 22,
    borderWidth: 5,
    borderRadius: radii.pill,
    borderColor: colors.primary,
    backgroundColor: colors.onInverse,
    boxShadow: shadows.medium,
  },
  invalidHandle: { borderColor: colors.danger },
}));
