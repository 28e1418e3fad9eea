import { View } from "react-native";

import { createStyles, radii, spacing } from "../../theme";
import { Icon, Text, Touchable, type IconName } from "../ui";

interface LayerTileProps {
  label: string;
  icon: IconName;
  isOn: boolean;
  /** Set for a tile that opens settings instead of switching a layer. */
  opensPanel?: boolean;
  onPress: () => void;
  testID: string;
}

export function LayerTile({ label, icon, isOn, opensPanel = false, ...props }: LayerTileProps) {
  const styles = useStyles();
  const color = isOn ? "primary" : "caption";

  return (
    <Touchable
      role={opensPanel ? "button" : "switch"}
      aria-label={label}
      aria-checked={opensPanel ? undefined : isOn}
      style={styles.tile}
      {...props}
    >
      <View style={[styles.iconBox, isOn && styles.activeIconBox]}>
        <Icon name={icon} size={26} color={color} />
      </View>
      <Text variant="label" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { width: "25%", gap: 6 },
  iconBox: {
    height: 56,
    marginHorizontal: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  activeIconBox: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
