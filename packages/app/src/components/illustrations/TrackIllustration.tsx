import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import trackImage from "../../../assets/illustrations/track.webp";
import { useFormat } from "../../hooks/useFormat";
import { spacing } from "../../theme";
import { Chip } from "../ui";
import { PositionMarker } from "./PositionMarker";
import { TerrainIllustration } from "./TerrainIllustration";

/** The 3D map with a track that is being recorded. */
export function TrackIllustration() {
  const format = useFormat();
  const insets = useSafeAreaInsets();

  return (
    <TerrainIllustration source={trackImage} aspectRatio={39 / 38} minSkyHeight={insets.top + 100}>
      <View style={styles.statistics}>
        <Chip tone="floating" icon="footsteps" label={format.distance(4600).text} />
        <Chip tone="floating" icon="trending-up" label={format.elevation(1120).text} />
      </View>
      <PositionMarker left="49.9%" top="14%" />
    </TerrainIllustration>
  );
}

const styles = StyleSheet.create({
  statistics: {
    position: "absolute",
    right: 0,
    bottom: "102%",
    left: 0,
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.sm,
  },
});
