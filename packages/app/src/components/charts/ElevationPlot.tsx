import { STEEPNESS_COLORS } from "@toposcope/map/mapProtocol";
import { Fragment, memo } from "react";
import Svg, { G, Line, Path, Text as SvgText } from "react-native-svg";

import { fonts, typography, useTheme } from "../../theme";
import { CHART_MARGIN, type ChartLayout } from "./chartLayout";

/** A distance label nearer than this to the right edge ends at its tick, so that it is not cut. */
const MAX_LABEL_HALF_WIDTH = 22;

interface ElevationPlotProps {
  layout: ChartLayout;
  width: number;
  height: number;
  color?: string;
}

/** The part of the chart that does not change while the cursor moves. */
export const ElevationPlot = memo(function ElevationPlot({
  layout,
  width,
  height,
  color,
}: ElevationPlotProps) {
  const { colors } = useTheme();

  return (
    <Svg width={width} height={height}>
      <G fill={colors.caption} fontFamily={fonts.medium} fontSize={typography.smallLabel.fontSize}>
        {layout.yTicks.map(({ y, text }) => (
          <Fragment key={text}>
            <Line x1={CHART_MARGIN.left} x2={width} y1={y} y2={y} stroke={colors.border} />
            <SvgText x={CHART_MARGIN.left - 6} y={y + 4} textAnchor="end">
              {text}
            </SvgText>
          </Fragment>
        ))}
        {layout.xTicks.map(({ x, text }) => (
          <SvgText
            key={text}
            x={x}
            y={height - 4}
            textAnchor={x > width - MAX_LABEL_HALF_WIDTH ? "end" : "middle"}
          >
            {text}
          </SvgText>
        ))}
      </G>
      <Path d={layout.areaPath} fill={color ?? colors.caption} fillOpacity={0.17} />
      {layout.bandPaths.map(({ band, path }) => (
        <Path key={band} d={path} fill={STEEPNESS_COLORS[band]} fillOpacity={0.8} />
      ))}
      <Path
        d={layout.linePath}
        fill="none"
        stroke={color ?? colors.text}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
