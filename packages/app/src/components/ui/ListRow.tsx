import type { ReactNode } from "react";
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from "react-native";

import { createStyles, radii, spacing } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  /** Set to false for a title that must show in full, however many lines it takes. */
  truncatesTitle?: boolean;
  subtitle?: string;
  /** Shown on a tinted tile. */
  icon?: IconName;
  /** Takes the icon's position, for a thumbnail or an avatar. */
  leading?: ReactNode;
  /** Short text at the end of the row. */
  value?: string;
  /** A control at the end of the row. It replaces the chevron and has its own touch target. */
  trailing?: ReactNode;
  /** Shown beneath the text, for a progress bar. */
  children?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function ListRow({
  title,
  truncatesTitle = true,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  children,
  isDestructive = false,
  onPress,
  style,
  testID,
}: ListRowProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  const content = (
    <>
      {leading}
      {icon && (
        <View style={[styles.iconTile, isDestructive && styles.destructiveIconTile]}>
          <Icon name={icon} color={isDestructive ? "danger" : "primary"} />
        </View>
      )}
      <View style={styles.text}>
        <Text
          variant="row"
          color={isDestructive ? "danger" : "text"}
          numberOfLines={truncatesTitle ? Math.ceil(2 * fontScale) : undefined}
        >
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
      </View>
      {value !== undefined && (
        <Text variant="caption" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {onPress && !trailing && <Icon name="chevron-forward" size={18} color="caption" />}
    </>
  );

  return (
    <View style={[styles.row, style]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content} testID={testID}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content} testID={testID}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    backgroundColor: isDark ? colors.card : colors.primaryTint,
  },
  destructiveIconTile: { backgroundColor: colors.dangerTint },
  text: { flex: 1 },
  value: { maxWidth: "45%" },
}));
