import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../theme";
import { Text } from "../ui";

export function LegendScale({ steps }: { steps: { color: string; label: string }[] }) {
  return (
    <View style={styles.scale}>
      {steps.map(({ color, label }) => (
        <View key={label} style={styles.step}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="smallLabel" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: "row", gap: 2 },
  step: { flex: 1, gap: spacing.xs },
  swatch: { height: 6, borderRadius: radii.pill },
});
