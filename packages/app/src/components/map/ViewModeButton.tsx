import { useTranslation } from "react-i18next";

import { useMapStore } from "../../stores/mapStore";
import { MapButton } from "../ui";

/** Switches between 2D and 3D. Its face names the mode that a press selects. */
export function ViewModeButton() {
  const { t } = useTranslation();
  const is3d = useMapStore((state) => state.is3d);
  const setIs3d = useMapStore((state) => state.setIs3d);

  return (
    <MapButton
      accessibilityLabel={t(is3d ? "map.show2d" : "map.show3d")}
      text={t(is3d ? "map.mode2d" : "map.mode3d")}
      onPress={() => setIs3d(!is3d)}
      testID="map-view-mode"
    />
  );
}
