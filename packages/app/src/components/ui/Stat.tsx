import { Children } from "react";
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from "react-native";

import { useIsNarrowScreen } from "../../hooks/useIsNarrowScreen";
import { spacing } from "../../theme";
import { Text } from "./Text";

const FONT_SIZES = { small: 22, medium: 26, large: 40 };
const UNIT_SIZE_RATIO = 0.54;
const NARROW_SCREEN_SCALE = 0.84;
const MAX_FONT_SCALES = { small: 1.3, medium: 1.3, large: 1 };

interface StatProps {
  value: string;
  unit?: string;
  label?: string;
  size?: keyof typeof FONT_SIZES;
  style?: StyleProp<ViewStyle>;
  /** Identifies the value with its unit, without the label. */
  testID?: string;
}

/** @example <Stat {...format.elevation(peak.elevationM)} label={t("peak.elevation")} /> */
export function Stat({ value, unit, label, size = "medium", style, testID }: StatProps) {
  const fontSize = FONT_SIZES[size] * (useIsNarrowScreen() ? NARROW_SCREEN_SCALE : 1);
  const unitFontSize = fontSize * UNIT_SIZE_RATIO;

  return (
    <View accessible style={style}>
      <View style={styles.quantity} testID={testID}>
        <Text
          variant="title"
          maxFontSizeMultiplier={MAX_FONT_SCALES[size]}
          style={[styles.value, getSizeStyle(fontSize)]}
        >
          {value}
        </Text>
        {unit !== undefined && (
          <Text
            variant="label"
            color="caption"
            maxFontSizeMultiplier={MAX_FONT_SCALES[size]}
            style={getSizeStyle(unitFontSize)}
          >
            {` ${unit}`}
          </Text>
        )}
      </View>
      {label !== undefined && <Text variant="caption">{label}</Text>}
    </View>
  );
}

function getSizeStyle(fontSize: number) {
  return { fontSize, lineHeight: Math.ceil(fontSize * 1.2), letterSpacing: fontSize * -0.03 };
}

/** Lays out statistics in equal columns. Those that do not fit wrap to a second line. */
export function StatRow({ style, children, ...props }: ViewProps) {
  const statCount = Children.toArray(children).length;
  // Four equal columns would be narrower than "1,416 m", so they share the spare width instead.
  const columnStyle: ViewStyle =
    statCount > 3 ? { flexGrow: 1 } : { minWidth: `${Math.floor(100 / statCount)}%` };

  return (
    <View style={[styles.row, style]} {...props}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, columnStyle]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.md },
  column: { paddingRight: spacing.sm },
  quantity: { flexDirection: "row", alignItems: "baseline" },
  value: { fontVariant: ["tabular-nums"] },
});
