import type { Route, TravelMode } from "@toposcope/shared/route";
import type { ActivityType } from "@toposcope/shared/tracking";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useTracking } from "../../hooks/tracking/useTracking";
import { showSnackbar } from "../../stores/snackbarStore";
import { useTrackSetupStore } from "../../stores/trackSetupStore";
import { Button } from "../ui";

const ACTIVITY_TYPES_BY_MODE: Record<TravelMode, ActivityType> = {
  hike: "hike",
  skiTour: "ski",
  bike: "bike",
};

/** Opens the Track screen with the route selected, where any warning shows before the start. */
export function StartRouteButton({ route }: { route: Pick<Route, "id" | "profile"> }) {
  const { t } = useTranslation();
  const { recorder } = useTracking();
  const { setType, setRouteId } = useTrackSetupStore();

  function openTrackScreen() {
    if (recorder.store.getState().recording) {
      return showSnackbar({ message: t("tracking.route.busy") });
    }
    setRouteId(route.id);
    if (route.profile) setType(ACTIVITY_TYPES_BY_MODE[route.profile.mode]);
    router.dismissTo("/track");
  }

  return (
    <Button
      label={t("tracking.start")}
      icon="navigate"
      onPress={openTrackScreen}
      testID="route-start"
    />
  );
}
