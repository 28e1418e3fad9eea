import { use } from "react";
import { useTranslation } from "react-i18next";

import { useAccessGate } from "../../hooks/useAccessGate";
import { useMapStore } from "../../stores/mapStore";
import { MapButton } from "../ui";
import { Is3dLockedContext } from "./MapContext";

/** Switches between 2D and 3D. Its face names the mode that a press selects. */
export function ViewModeButton() {
  const { t } = useTranslation();
  const requestAccess = useAccessGate();
  const is3dLocked = use(Is3dLockedContext);
  const is3d = useMapStore((state) => state.is3d) && !is3dLocked;
  const setIs3d = useMapStore((state) => state.setIs3d);

  async function toggleMode() {
    if (is3dLocked && !(await requestAccess({ feature: "distantMap" }))) return;
    setIs3d(!is3d);
  }

  return (
    <MapButton
      accessibilityLabel={t(is3d ? "map.show2d" : "map.show3d")}
      text={t(is3d ? "map.mode2d" : "map.mode3d")}
      onPress={() => void toggleMode()}
      testID="map-view-mode"
    />
  );
}
