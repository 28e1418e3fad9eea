import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePermission } from "../../hooks/usePermission";
import { usePosition } from "../../hooks/usePosition";
import { showSnackbar } from "../../stores/snackbarStore";
import { ConfirmDialog, MapButton, Spinner } from "../ui";
import { centerMap } from "./camera";
import { useMap } from "./MapContext";

/** Centres the map on the position, asking for the permission first where necessary. */
export function LocateButton() {
  const { t } = useTranslation();
  const map = useMap();
  const permission = usePermission("location");
  const { position, error } = usePosition();
  const [isLocating, setIsLocating] = useState(false);
  const [isExplaining, setIsExplaining] = useState(false);

  useEffect(() => {
    if (!isLocating || !(position ?? error)) return;
    setIsLocating(false);
    if (position) centerMap(map, position);
    else showSnackbar({ message: t("map.locate.unavailable") });
  }, [error, isLocating, map, position, t]);

  async function startLocating() {
    const isGranted = permission.isGranted || (await permission.request()) === "granted";
    setIsLocating(isGranted);
    setIsExplaining(!isGranted);
  }

  function requestAgain() {
    setIsExplaining(false);
    setIsLocating(true);
    permission.requestOrOpenSettings();
  }

  const isSearching = isLocating && permission.isGranted;
  const icon = position ? "navigate" : "navigate-outline";
  return (
    <>
      <MapButton
        accessibilityLabel={t(isSearching ? "map.locate.searching" : "map.locate.label")}
        icon={isSearching ? undefined : icon}
        color={position ? "route" : "text"}
        onPress={() => (isSearching ? setIsLocating(false) : void startLocating())}
        testID="map-locate"
      >
        {isSearching && <Spinner color="route" />}
      </MapButton>
      <ConfirmDialog
        isOpen={isExplaining}
        title={t("map.locate.deniedTitle")}
        message={t("map.locate.deniedMessage")}
        confirmLabel={t(
          permission.state === "blocked" ? "common.openSettings" : "map.locate.allow",
        )}
        onConfirm={requestAgain}
        onCancel={() => setIsExplaining(false)}
        testID="map-location-denied"
      />
    </>
  );
}
