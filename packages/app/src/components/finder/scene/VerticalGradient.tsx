import { useId } from "react";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

interface VerticalGradientProps {
  height: number;
  /** From top to bottom. */
  stops: { offset: number; color: string; opacity?: number }[];
}

export function VerticalGradient({ height, stops }: VerticalGradientProps) {
  const gradientId = useId();

  return (
    <Svg width="100%" height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {stops.map(({ offset, color, opacity = 1 }) => (
            <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
