import { OUTLINE_SIZE, type Outline } from "@toposcope/shared/route";
import { View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";

import { createStyles, radii, useTheme } from "../../theme";

/** In the units of an outline. */
const MARGIN = 24;
const VIEW_SIZE = OUTLINE_SIZE + 2 * MARGIN;
const LINE_WIDTH = 2.25;

interface ShapeThumbnailProps {
  outline: Outline;
  size?: number;
  /** Defaults to the colour of planned routes. */
  color?: string;
}

/** The shape of a route or track on a square tile, with a ring at its start. */
export function ShapeThumbnail({ outline, size = 56, color }: ShapeThumbnailProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const stroke = { stroke: color ?? colors.route, strokeWidth: (LINE_WIDTH * VIEW_SIZE) / size };
  const [start] = outline;

  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={size} height={size} viewBox={`${-MARGIN} ${-MARGIN} ${VIEW_SIZE} ${VIEW_SIZE}`}>
        <Polyline
          points={outline.join(" ")}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
          {...stroke}
        />
        {start && (
          <Circle
            cx={start[0]}
            cy={start[1]}
            r={1.3 * stroke.strokeWidth}
            fill={colors.card}
            {...stroke}
          />
        )}
      </Svg>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { borderRadius: radii.control, backgroundColor: colors.card },
}));
