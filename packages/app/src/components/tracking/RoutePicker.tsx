import type { RouteSummary } from "@toposcope/shared/route";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ShapeThumbnail } from "../charts/ShapeThumbnail";
import { RouteRow } from "../routes/RouteList";
import { EmptyState, IconButton, ListRow, PagedRows, Sheet, Text } from "../ui";

interface RoutePickerProps {
  routes: RouteSummary[];
  route: RouteSummary | undefined;
  onChange: (routeId: string | null) => void;
}

/** A row that shows the route to follow, and opens the saved routes. */
export function RoutePicker({ routes, route, onChange }: RoutePickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectRoute(routeId: string) {
    setIsOpen(false);
    onChange(routeId);
  }

  return (
    <>
      <ListRow
        icon={route ? undefined : "trail-sign-outline"}
        leading={route && <ShapeThumbnail outline={route.outline} size={40} />}
        title={route?.name ?? t("tracking.route.choose")}
        subtitle={t("tracking.route.chooseHint")}
        trailing={
          route && (
            <IconButton
              icon="close-circle"
              color="caption"
              accessibilityLabel={t("tracking.route.remove")}
              onPress={() => onChange(null)}
            />
          )
        }
        onPress={() => setIsOpen(true)}
        testID="track-choose-route"
      />
      <Sheet isOpen={isOpen} hasBackdrop onClose={() => setIsOpen(false)} testID="track-routes">
        <Text variant="smallTitle" role="heading">
          {t("tracking.route.choose")}
        </Text>
        {routes.length > 0 ? (
          <PagedRows
            items={routes}
            renderRow={(option) => (
              <RouteRow key={option.id} route={option} onPress={() => selectRoute(option.id)} />
            )}
          />
        ) : (
          <EmptyState
            isCompact
            icon="trail-sign-outline"
            title={t("tracking.route.none")}
            message={t("tracking.route.noneHint")}
          />
        )}
      </Sheet>
    </>
  );
}
