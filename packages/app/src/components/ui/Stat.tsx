import { Children } from "react";
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from "react-native";

import { fonts, spacing } from "../../theme";
import { Text } from "./Text";

const FONT_SIZES = { small: 22, medium: 26, large: 40 };
const UNIT_SIZE_RATIO = 0.54;
const MAX_FONT_SCALE = 1.3;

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
  const fontSize = FONT_SIZES[size];
  const lineHeight = Math.round(fontSize * 1.2);

  return (
    <View accessible style={style}>
      <Text
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.value, { fontSize, lineHeight, letterSpacing: fontSize * -0.03 }]}
        testID={testID}
      >
        {value}
        {unit !== undefined && (
          <Text
            color="caption"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.unit, { fontSize: fontSize * UNIT_SIZE_RATIO, lineHeight }]}
          >
            {` ${unit}`}
          </Text>
        )}
      </Text>
      {label !== undefined && <Text variant="caption">{label}</Text>}
    </View>
  );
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
  column: { paddingRight: spacing.xs },
  value: { fontVariant: ["tabular-nums"] },
  unit: { fontFamily: fonts.semibold, letterSpacing: 0 },
});
