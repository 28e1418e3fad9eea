import { View } from "react-native";

import { createStyles, radii, shadows, sizes, spacing } from "../../theme";
import { IconButton, Text, type IconName } from "../ui";

interface InstructionBarProps {
  title: string;
  hint: string;
  actions?: { icon: IconName; accessibilityLabel: string; onPress: () => void; testID: string }[];
}

/** Says what a touch on the map does at the moment, or what the map is showing. */
export function InstructionBar({ title, hint, actions = [] }: InstructionBarProps) {
  const styles = useStyles();

  return (
    <View style={styles.bar} testID="instruction-bar">
      <View accessible aria-live="polite" style={styles.text}>
        <Text variant="control" color="onInverse">
          {title}
        </Text>
        <Text variant="caption" color="onInverse" style={styles.hint}>
          {hint}
        </Text>
      </View>
      {actions.map((action) => (
        <IconButton key={action.testID} color="onInverse" {...action} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    minHeight: sizes.mapButton,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.inverse,
    boxShadow: shadows.medium,
  },
  text: { flex: 1, paddingVertical: 6 },
  hint: { opacity: 0.8 },
}));
