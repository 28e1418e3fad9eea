import { View, type ViewProps } from "react-native";

import { createStyles, radii, shadows, spacing } from "../../theme";
import { Touchable } from "./Touchable";

interface CardProps extends ViewProps {
  /** "floating" is for a card above the map or the camera. */
  variant?: "filled" | "outlined" | "floating";
  onPress?: () => void;
}

export function Card({ variant = "filled", onPress, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];

  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: spacing.lg, borderRadius: radii.card },
  filled: { backgroundColor: colors.card },
  outlined: { borderWidth: 1, borderColor: colors.border, overflow: "hidden" },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.medium },
}));
