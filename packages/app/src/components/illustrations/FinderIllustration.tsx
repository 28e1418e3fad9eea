import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import panoramaImage from "../../../assets/illustrations/panorama.webp";
import { useFormat } from "../../hooks/useFormat";
import { createStyles, radii, spacing } from "../../theme";
import { Text } from "../ui";
import { TerrainIllustration } from "./TerrainIllustration";

const LABEL_HEIGHT = 24;
const LABEL_AREA_HEIGHT = 215;
const STEM_OVERHANG = 10;

/** Summits of the picture. `left` and `top` are their position in it. */
const SUMMITS = [
  { name: "Großer Valdurn", elevationM: 3500, left: "18.8%", top: "5.3%" },
  { name: "Klammgrat", elevationM: 3035, left: "32.8%", top: "12.8%" },
  { name: "Erlengrat", elevationM: 3128, left: "53.1%", top: "14%" },
  { name: "Alpelhorn", elevationM: 2779, left: "72.3%", top: "16.6%" },
] as const;

/** A panorama with labelled summits. */
export function FinderIllustration() {
  const styles = useStyles();
  const format = useFormat();
  const insets = useSafeAreaInsets();

  return (
    <TerrainIllustration
      source={panoramaImage}
      aspectRatio={50 / 34}
      minSkyHeight={insets.top + LABEL_AREA_HEIGHT}
    >
      {SUMMITS.map(({ name, elevationM, left, top }) => (
        <View key={name} style={[styles.marker, { left, height: top }]}>
          <View style={styles.stem} />
          <View style={styles.labelFrame}>
            <View style={styles.label}>
              <Text variant="label" allowFontScaling={false}>
                {name}
              </Text>
              <Text variant="caption" allowFontScaling={false}>
                {format.elevation(elevationM).text}
              </Text>
            </View>
          </View>
        </View>
      ))}
    </TerrainIllustration>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: { position: "absolute", top: 0 },
  stem: { flex: 1, width: 1, marginTop: -STEM_OVERHANG, backgroundColor: colors.textSecondary },
  labelFrame: {
    position: "absolute",
    top: -STEM_OVERHANG - LABEL_HEIGHT / 2,
    left: 0,
    width: LABEL_AREA_HEIGHT,
    alignItems: "flex-start",
    transformOrigin: "left center",
    transform: [{ rotate: "-65deg" }, { translateX: -4 }],
  },
  label: {
    height: LABEL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.sm + 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
