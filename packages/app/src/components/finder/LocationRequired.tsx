import { useTranslation } from "react-i18next";

import { useLocationSettings } from "../../hooks/useLocationSettings";
import type { Permission } from "../../hooks/usePermission";
import { EmptyState, Screen } from "../ui";

function getCause({ state }: Permission) {
  if (state === "granted") return "disabled";
  return state === "blocked" ? "blocked" : "notGranted";
}

/** Explains why there is no position: the permission is missing, or location services are off. */
export function LocationRequired({ permission }: { permission: Permission }) {
  const { t } = useTranslation();
  const openLocationSettings = useLocationSettings();
  const cause = getCause(permission);
  const action = {
    label: t(cause === "notGranted" ? "finder.allowLocation" : "common.openSettings"),
    onPress: cause === "disabled" ? openLocationSettings : permission.requestOrOpenSettings,
    testID: "finder-allow-location",
  };

  return (
    <Screen title={t("common.tabs.finder")} testID="finder-location-required">
      <EmptyState
        icon="location"
        title={t(`finder.location.${cause}.title`)}
        message={t(`finder.location.${cause}.message`)}
        action={action}
      />
    </Screen>
  );
}
