import { TRAIL_STYLES } from "@toposcope/map/mapProtocol";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { createStyles, spacing, useTheme } from "../../theme";
import { Text } from "../ui";

const LINE_LENGTH = 44;
const LINE_WIDTH = 2.5;

export function TrailLegend() {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.legend}>
      {TRAIL_STYLES.map(({ grade, color, dashes }) => (
        <View key={grade} style={styles.entry}>
          <Svg width={LINE_LENGTH} height={LINE_WIDTH}>
            <Line
              x2={LINE_LENGTH}
              y1={LINE_WIDTH / 2}
              y2={LINE_WIDTH / 2}
              stroke={isDark ? color.dark : color.light}
              strokeWidth={LINE_WIDTH}
              strokeDasharray={dashes.map((length) => length * LINE_WIDTH)}
            />
          </Svg>
          <Text variant="smallLabel" color="caption" align="center" maxFontSizeMultiplier={1.3}>
            {t(`layers.trailGrades.${grade}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  legend: {
    flexDirection: "row",
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  entry: { flex: 1, alignItems: "center", gap: 6 },
}));
