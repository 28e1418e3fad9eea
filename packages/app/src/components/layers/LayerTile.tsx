import { View } from "react-native";

import { createStyles, radii, spacing } from "../../theme";
import { Icon, Text, Touchable, type IconName } from "../ui";

interface LayerTileProps {
  label: string;
  icon: IconName;
  isOn: boolean;
  onPress: () => void;
  testID: string;
}

export function LayerTile({ label, icon, isOn, ...props }: LayerTileProps) {
  const styles = useStyles();
  const color = isOn ? "primary" : "caption";

  return (
    <Touchable role="switch" aria-label={label} aria-checked={isOn} style={styles.tile} {...props}>
      <View style={[styles.face, isOn && styles.activeFace]}>
        <Icon name={icon} size={26} color={color} />
      </View>
      <Text variant="label" color={color} align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { width: "25%", gap: 6, paddingHorizontal: spacing.xs },
  face: {
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  activeFace: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
