import { Children, createContext, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";

/** Lets a `Button` in a row reduce its minimum width, since the row stretches it. */
export const IsInButtonRowContext = createContext(false);

/** Stretches buttons across a row, and stacks them when their labels do not fit side by side. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <IsInButtonRowContext value>
      <View style={styles.row}>
        {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
      </View>
    </IsInButtonRowContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 10, rowGap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
