import { getDistanceM, type LatLon } from "@toposcope/shared/geo";
import { useTranslation } from "react-i18next";

import { usePosition } from "../../hooks/usePosition";
import { openPlanner } from "../../stores/plannerStore";
import { Button } from "../ui";

/** From further away than this, the user is unlikely to set out on foot. */
const MAX_START_DISTANCE_M = 15_000;

/** Opens the planner with a route from the position, or asks for a start when that is far away. */
export function RouteHereButton({ destination }: { destination: LatLon & { name?: string } }) {
  const { t } = useTranslation();
  const { position } = usePosition();

  function planRoute() {
    const { lat, lon, name } = destination;
    const end = name ? { lat, lon, name, isExact: true } : { lat, lon };
    if (position && getDistanceM(position, end) <= MAX_START_DISTANCE_M) {
      openPlanner({ waypoints: [{ lat: position.lat, lon: position.lon }, end] });
    } else {
      openPlanner({ waypoints: [end], needsStart: true });
    }
  }

  return (
    <Button
      icon="trail-sign"
      label={t("planner.routeHere")}
      onPress={planRoute}
      testID="route-here"
    />
  );
}
