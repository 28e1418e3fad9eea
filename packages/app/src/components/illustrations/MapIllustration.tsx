import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import mapImage from "../../../assets/illustrations/map.webp";
import { useFormat } from "../../hooks/useFormat";
import { Chip } from "../ui";
import { PositionMarker } from "./PositionMarker";
import { TerrainIllustration } from "./TerrainIllustration";

/** The 3D map with a position on the trail to a labelled summit. */
export function MapIllustration() {
  const format = useFormat();
  const insets = useSafeAreaInsets();

  return (
    <TerrainIllustration source={mapImage} aspectRatio={39 / 38} minSkyHeight={insets.top + 100}>
      <View style={styles.label}>
        <Chip
          tone="floating"
          icon="triangle"
          label={`Großer Valdurn · ${format.elevation(3500).text}`}
        />
      </View>
      <PositionMarker left="36.4%" top="28.4%" />
    </TerrainIllustration>
  );
}

const styles = StyleSheet.create({
  label: { position: "absolute", right: 0, bottom: "97%", left: 0, alignItems: "center" },
});
