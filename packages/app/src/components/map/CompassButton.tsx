import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "../../theme";
import { MapButton } from "../ui";
import { useMap, useMapSnapshot } from "./MapContext";

/** Shows while the map is turned away from north. */
export function CompassButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const map = useMap();
  const bearingDeg = useMapSnapshot(({ camera }) => Math.round(camera.bearingDeg));

  if (bearingDeg === 0) return null;
  return (
    <MapButton
      accessibilityLabel={t("map.faceNorth")}
      onPress={() => map.easeTo({ bearingDeg: 0 })}
      testID="map-compass"
    >
      <View style={{ transform: [{ rotate: `${-bearingDeg}deg` }] }}>
        <Svg width={28} height={28} viewBox="-14 -14 28 28">
          <Path d="M0-14 5.5 0H2.5A2.5 2.5 0 0 0-2.5 0H-5.5Z" fill={colors.danger} />
          <Path d="M0 14 5.5 0H2.5A2.5 2.5 0 0 1-2.5 0H-5.5Z" fill={colors.caption} opacity={0.6} />
        </Svg>
      </View>
    </MapButton>
  );
}
