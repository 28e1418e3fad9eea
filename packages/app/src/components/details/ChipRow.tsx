import { StyleSheet, View, type ViewProps } from "react-native";

/** Lays out chips side by side. Those that do not fit wrap to further lines. */
export function ChipRow({ style, ...props }: ViewProps) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
});
