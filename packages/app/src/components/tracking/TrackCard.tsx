import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, shadows, spacing, useTheme, type ColorName } from "../../theme";
import { Text } from "../ui";

interface TrackCardProps {
  icon: ReactNode;
  /** The first is the title. */
  lines: string[];
  color: ColorName;
  backgroundColor: ColorName;
  testID: string;
}

/** A message above the map of a recording, large enough to read while walking. */
export function TrackCard({
  icon,
  lines: [title, ...details],
  color,
  backgroundColor,
  testID,
}: TrackCardProps) {
  const { colors } = useTheme();

  return (
    <View
      accessible
      style={[styles.card, { backgroundColor: colors[backgroundColor] }]}
      testID={testID}
    >
      {icon}
      <View style={styles.text}>
        <Text variant="heading" color={color} numberOfLines={2}>
          {title}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" color={color}>
            {details.join("\n")}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    boxShadow: shadows.medium,
  },
  text: { flex: 1 },
});
