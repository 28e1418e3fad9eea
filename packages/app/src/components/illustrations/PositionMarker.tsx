import { StyleSheet, View, type ViewStyle } from "react-native";

import { lightTheme, radii } from "../../theme";

const HALO_SIZE = 46;
/** The map draws the position in these colours in both themes. */
const { route: DOT_COLOR, surface: RING_COLOR } = lightTheme.colors;

/** The map's position dot, centred on a point of an illustration. */
export function PositionMarker(center: Pick<ViewStyle, "left" | "top">) {
  return (
    <View style={[styles.marker, center]}>
      <View style={[StyleSheet.absoluteFill, styles.halo]} />
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: "absolute",
    width: HALO_SIZE,
    height: HALO_SIZE,
    margin: -HALO_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  halo: { borderRadius: radii.pill, backgroundColor: DOT_COLOR, opacity: 0.25 },
  dot: {
    width: 22,
    height: 22,
    borderWidth: 3,
    borderColor: RING_COLOR,
    borderRadius: radii.pill,
    backgroundColor: DOT_COLOR,
  },
});
