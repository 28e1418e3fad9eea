import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { createStyles, radii, spacing } from "../../theme";
import { Button, type Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { RidgeIllustration } from "./RidgeIllustration";
import { Text } from "./Text";

const BADGE_SIZE = 60;

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Shown in a badge at the foot of the illustration. */
  icon?: IconName;
  action?: Action;
  /** Omits the illustration, for a sheet or a card. */
  isCompact?: boolean;
  /** Shown beneath the action. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function EmptyState({
  title,
  message,
  icon,
  action,
  isCompact = false,
  children,
  style,
  testID,
}: EmptyStateProps) {
  const styles = useStyles();

  return (
    <View style={[styles.container, !isCompact && styles.fill, style]} testID={testID}>
      <View style={styles.picture}>
        {!isCompact && <RidgeIllustration style={styles.illustration} />}
        {icon && (
          <View style={[styles.badge, !isCompact && styles.overlappingBadge]}>
            <Icon name={icon} size={26} color="success" />
          </View>
        )}
      </View>
      <View style={styles.text}>
        <Text variant={isCompact ? "heading" : "smallTitle"} align="center" role="heading">
          {title}
        </Text>
        {message !== undefined && <Text align="center">{message}</Text>}
      </View>
      {action && (
        <Button {...action} size={isCompact ? "small" : "regular"} style={styles.action} />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
  },
  fill: { flexGrow: 1, paddingVertical: spacing.lg },
  picture: { width: "100%", maxWidth: 280, alignItems: "center" },
  illustration: { width: "100%", aspectRatio: 16 / 9, borderRadius: radii.sheet },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.successTint,
  },
  overlappingBadge: { marginTop: -BADGE_SIZE / 2, borderWidth: 4, borderColor: colors.background },
  text: { maxWidth: 300, gap: 6 },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
}));
