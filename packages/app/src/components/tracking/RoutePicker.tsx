import type { RouteSummary } from "@toposcope/shared/route";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../hooks/useFormat";
import { ShapeThumbnail } from "../charts/ShapeThumbnail";
import { EmptyState, IconButton, ListRow, Sheet, Text } from "../ui";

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
      {route ? (
        <RouteOption
          route={route}
          onPress={() => setIsOpen(true)}
          trailing={
            <IconButton
              icon="close-circle"
              color="caption"
              accessibilityLabel={t("tracking.route.remove")}
              onPress={() => onChange(null)}
            />
          }
        />
      ) : (
        <ListRow
          icon="trail-sign-outline"
          title={t("tracking.route.choose")}
          subtitle={t("tracking.route.chooseHint")}
          onPress={() => setIsOpen(true)}
          testID="track-choose-route"
        />
      )}
      <Sheet isOpen={isOpen} hasBackdrop onClose={() => setIsOpen(false)} testID="track-routes">
        <Text variant="smallTitle" role="heading">
          {t("tracking.route.choose")}
        </Text>
        <View>
          {routes.map((option) => (
            <RouteOption key={option.id} route={option} onPress={() => selectRoute(option.id)} />
          ))}
          {routes.length === 0 && (
            <EmptyState
              isCompact
              icon="trail-sign-outline"
              title={t("tracking.route.none")}
              message={t("tracking.route.noneHint")}
            />
          )}
        </View>
      </Sheet>
    </>
  );
}

interface RouteOptionProps {
  route: RouteSummary;
  trailing?: ReactNode;
  onPress: () => void;
}

function RouteOption({ route, ...rowProps }: RouteOptionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = [
    format.distance(route.distanceM).text,
    t("tracking.ascentSummary", { ascent: format.elevation(route.ascentM).text }),
    format.duration(route.estMinutes * 60).text,
  ];

  return (
    <ListRow
      leading={<ShapeThumbnail outline={route.outline} size={40} />}
      title={route.name}
      subtitle={figures.join(" · ")}
      {...rowProps}
    />
  );
}
