import { View, type StyleProp, type ViewStyle } from "react-native";

import { createStyles } from "../../theme";

export function Divider({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();

  return <View style={[styles.divider, style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  // Translucent, so that it shows on a card as well as on the background.
  divider: { height: 1, backgroundColor: colors.track, opacity: 0.55 },
}));
