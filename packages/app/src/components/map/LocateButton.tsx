import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useLocationSettings } from "../../hooks/useLocationSettings";
import { usePermission } from "../../hooks/usePermission";
import { usePosition } from "../../hooks/usePosition";
import { ConfirmDialog, MapButton, Spinner } from "../ui";
import { centerMap } from "./camera";
import { useMap } from "./MapContext";

/** Centres the map on the position, asking for the permission first where necessary. */
export function LocateButton() {
  const { t } = useTranslation();
  const map = useMap();
  const permission = usePermission("location");
  const { position, error } = usePosition();
  const openLocationSettings = useLocationSettings();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<"denied" | "unavailable" | null>(null);

  useEffect(() => {
    if (!isLocating || !(position ?? error)) return;
    setIsLocating(false);
    if (position) centerMap(map, position);
    else setFailure("unavailable");
  }, [error, isLocating, map, position, t]);

  async function startLocating() {
    const isGranted = permission.isGranted || (await permission.request()) === "granted";
    setIsLocating(isGranted);
    setFailure(isGranted ? null : "denied");
  }

  function requestAgain() {
    setFailure(null);
    setIsLocating(true);
    permission.requestOrOpenSettings();
  }

  function openSettings() {
    setFailure(null);
    openLocationSettings();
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
        isOpen={failure === "denied"}
        title={t("map.locate.deniedTitle")}
        message={t("map.locate.deniedMessage")}
        confirmLabel={t(
          permission.state === "blocked" ? "common.openSettings" : "map.locate.allow",
        )}
        onConfirm={requestAgain}
        onCancel={() => setFailure(null)}
        testID="map-location-denied"
      />
      <ConfirmDialog
        isOpen={failure === "unavailable"}
        title={t("map.locate.unavailableTitle")}
        message={t("map.locate.unavailableMessage")}
        confirmLabel={t("common.openSettings")}
        onConfirm={openSettings}
        onCancel={() => setFailure(null)}
        testID="map-location-unavailable"
      />
    </>
  );
}
