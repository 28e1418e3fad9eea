import { Image, StyleSheet, View } from "react-native";

import { useTheme } from "../../theme";
import { NIGHT_SHADE } from "./illustrationColors";

/** A rendering of the 3D map that covers its parent. */
export function MapIllustration({ source }: { source: number }) {
  const { isDark } = useTheme();

  return (
    <>
      <Image source={source} resizeMode="cover" style={styles.image} />
      {isDark && <View style={[StyleSheet.absoluteFill, styles.shade]} />}
    </>
  );
}

const styles = StyleSheet.create({
  image: { width: "100%", height: "100%" },
  shade: { backgroundColor: NIGHT_SHADE.color, opacity: NIGHT_SHADE.opacity },
});
