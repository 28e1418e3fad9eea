import { Children, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";

/** Stretches buttons across a row, and stacks them when their labels do not fit side by side. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, rowGap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
