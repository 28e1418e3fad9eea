import type { LabelLayout } from "@toposcope/shared/finder";
import {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

/** The unscaled length of a leader line. Scaling a view needs no layout pass. */
export const LEADER_BASE_LENGTH = 50;

const FADE_ANIMATION = { duration: 160 };
/** Off the screen, where a label receives no touches. */
const HIDDEN_STYLE = { opacity: 0, transform: [{ translateX: -1000 }] };

/** Returns the animated styles of one label's parts. The leader and the pill pivot on their left end. */
export function useLabelStyles(id: string, layout: SharedValue<LabelLayout>, thicknessPx: number) {
  const isVisible = useDerivedValue(() => layout.get().placements[id]?.isVisible === true);
  const opacity = useDerivedValue(() => withTiming(isVisible.get() ? 1 : 0, FADE_ANIMATION));
  // Stays null while the label is hidden, so that its styles are not evaluated.
  const frame = useDerivedValue(() => {
    const { placements, side, rotationDeg } = layout.get();
    const placement = placements[id];
    if (!placement || opacity.get() === 0) return null;
    return {
      summit: placement.summit,
      root: placement.root,
      side,
      rotationDeg,
      opacity: opacity.get(),
    };
  });

  const markerStyle = useAnimatedStyle(() => {
    const current = frame.get();
    if (!current) return HIDDEN_STYLE;
    return {
      opacity: current.opacity,
      transform: [{ translateX: current.summit.x }, { translateY: current.summit.y }],
    };
  });

  const leaderStyle = useAnimatedStyle(() => {
    const current = frame.get();
    if (!current) return HIDDEN_STYLE;
    const { summit, root } = current;
    return {
      opacity: current.opacity,
      transform: [
        { translateX: summit.x },
        { translateY: summit.y },
        { rotate: `${Math.atan2(root.y - summit.y, root.x - summit.x)}rad` },
        { scaleX: Math.hypot(root.x - summit.x, root.y - summit.y) / LEADER_BASE_LENGTH },
      ],
    };
  });

  const pillStyle = useAnimatedStyle(() => {
    const current = frame.get();
    if (!current) return HIDDEN_STYLE;
    const isAbove = current.side === "above";
    return {
      opacity: current.opacity,
      transform: [
        { translateX: current.root.x },
        { translateY: current.root.y },
        { rotate: `${current.rotationDeg}deg` },
        { translateX: isAbove ? "0%" : "-100%" },
        { translateX: isAbove ? -thicknessPx / 2 : thicknessPx / 2 },
      ],
    };
  });

  return { markerStyle, leaderStyle, pillStyle };
}
