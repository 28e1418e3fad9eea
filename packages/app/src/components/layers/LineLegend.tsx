import {
  PISTE_CASING_COLOR,
  PISTE_STYLES,
  TOURING_STYLE,
  TRAIL_STYLES,
  type LineStyle,
  type MapLayers,
} from "@toposcope/map/mapProtocol";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { createStyles, spacing, useTheme } from "../../theme";
import { Text } from "../ui";

const LINE_LENGTH = 44;
const LINE_WIDTH = 2.5;
const CASING_WIDTH = 4;
const LINE = { x2: LINE_LENGTH, y1: CASING_WIDTH / 2, y2: CASING_WIDTH / 2 };

function listLineStyles({ trails, pistes, touring, winter }: MapLayers): LineStyle[] {
  const trailStyles = trails ? TRAIL_STYLES : [];
  const skiStyles = [...(pistes ? PISTE_STYLES : []), ...(touring ? [TOURING_STYLE] : [])];
  return winter ? [...skiStyles, ...trailStyles] : [...trailStyles, ...skiStyles];
}

/** Explains the trails, runs and touring routes that `layers` shows. */
export function LineLegend({ layers }: { layers: MapLayers }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles();
  const lineStyles = listLineStyles(layers);

  if (lineStyles.length === 0) return null;
  return (
    <View style={styles.legend}>
      {lineStyles.map(({ grade, color, dashes }) => (
        <View key={grade} style={styles.entry}>
          <Svg width={LINE_LENGTH} height={CASING_WIDTH}>
            {grade === "advanced" && (
              <Line {...LINE} stroke={PISTE_CASING_COLOR} strokeWidth={CASING_WIDTH} />
            )}
            <Line
              {...LINE}
              stroke={isDark ? color.dark : color.light}
              strokeWidth={LINE_WIDTH}
              strokeDasharray={dashes?.map((length) => length * LINE_WIDTH)}
            />
          </Svg>
          <Text variant="smallLabel" color="caption" align="center">
            {t(`layers.grades.${grade}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.md,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  entry: { width: "25%", alignItems: "center", gap: spacing.xs },
}));
