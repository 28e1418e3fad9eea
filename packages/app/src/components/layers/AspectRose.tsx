import { toRadians } from "@toposcope/shared/geo";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { sizes, useTheme } from "../../theme";
import { Text, Touchable } from "../ui";
import { ASPECT_SECTORS, formatSector, SECTOR_WIDTH_DEG } from "./aspectSectors";

const RADIUS = 78;
const LABEL_RADIUS = 56;

interface AspectRoseProps {
  sectors: number[];
  onChange: (sectors: number[]) => void;
}

function getRosePoint(sector: number, radius: number) {
  const angleRad = toRadians(sector * SECTOR_WIDTH_DEG);
  return { left: RADIUS + radius * Math.sin(angleRad), top: RADIUS - radius * Math.cos(angleRad) };
}

function getSectorPath(sector: number): string {
  const start = getRosePoint(sector - 0.5, RADIUS);
  const end = getRosePoint(sector + 0.5, RADIUS);
  return `M${RADIUS} ${RADIUS}L${start.left} ${start.top}A${RADIUS} ${RADIUS} 0 0 1 ${end.left} ${end.top}Z`;
}

export function AspectRose({ sectors, onChange }: AspectRoseProps) {
  const { colors } = useTheme();
  const isSelected = (sector: number) => sectors.includes(sector);
  const toggleSector = (toggled: number) =>
    onChange(ASPECT_SECTORS.filter((sector) => isSelected(sector) !== (sector === toggled)));

  return (
    <View>
      <Svg width={2 * RADIUS} height={2 * RADIUS}>
        {ASPECT_SECTORS.map((sector) => (
          <Path
            key={sector}
            d={getSectorPath(sector)}
            fill={isSelected(sector) ? colors.primary : colors.card}
            stroke={colors.surface}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {ASPECT_SECTORS.map((sector) => (
        <Touchable
          key={sector}
          role="checkbox"
          aria-checked={isSelected(sector)}
          onPress={() => toggleSector(sector)}
          style={[styles.target, getRosePoint(sector, LABEL_RADIUS)]}
        >
          <Text
            variant="label"
            color={isSelected(sector) ? "onPrimary" : "textSecondary"}
            allowFontScaling={false}
          >
            {formatSector(sector)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: "absolute",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
