import type { Route } from "@toposcope/shared/route";
import { useTranslation } from "react-i18next";

import { useExportRoute } from "../../hooks/routes/useRouteFiles";
import { StartRouteButton } from "../tracking/StartRouteButton";
import { Button, ButtonRow } from "../ui";

/** The main actions of a saved route. The others are in `RouteMenu`. */
export function RouteActions({ route }: { route: Route }) {
  const { t } = useTranslation();
  const exportMutation = useExportRoute(route);

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t("gpx.export")}
        onPress={exportMutation.mutate}
      />
      <StartRouteButton route={route} />
    </ButtonRow>
  );
}
