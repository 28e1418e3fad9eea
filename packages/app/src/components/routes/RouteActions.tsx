import type { Route } from "@toposcope/shared/route";

import { FlyoverButton } from "../flyover/FlyoverButton";
import { StartRouteButton } from "../tracking/StartRouteButton";
import { ButtonRow } from "../ui";

/** The main actions of a saved route. The others are in `RouteMenu`. */
export function RouteActions({ route }: { route: Route }) {
  return (
    <ButtonRow>
      <FlyoverButton routeId={route.id} />
      <StartRouteButton route={route} />
    </ButtonRow>
  );
}
