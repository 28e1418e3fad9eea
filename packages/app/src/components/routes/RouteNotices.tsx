import type { LatLon } from "@toposcope/shared/geo";
import { getDaylightWarning, type DaylightWarning, type RoutePlan } from "@toposcope/shared/route";
import { getDeviceTimeZone, getLocalDateTime } from "@toposcope/shared/schedule";
import { useTranslation } from "react-i18next";

import { useForecast } from "../../hooks/details/useForecast";
import { useFormat } from "../../hooks/useFormat";
import { useServices } from "../../providers/ServicesContext";
import { Banner } from "../ui";

export function SteepnessBanner({
  plan,
  onOpenSections,
}: {
  plan: RoutePlan;
  onOpenSections: () => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const lengths = [
    ["avalanche", plan.avalancheTerrainM],
    ["extreme", plan.extremeTerrainM],
    ["unknown", plan.unknownSlopeM],
  ] as const;
  const findings = lengths
    .filter(([, lengthM]) => lengthM > 0)
    .map(([kind, lengthM]) =>
      t(`routes.steepness.${kind}`, { distance: format.distance(lengthM).text }),
    );
  const action = {
    label: t("routes.sections.open"),
    onPress: onOpenSections,
    testID: "route-sections-open",
  };

  return (
    <Banner
      tone={findings.length > 0 ? "warning" : "info"}
      title={
        plan.maxSlopeDeg === null
          ? undefined
          : t("routes.steepness.max", { degrees: format.number(plan.maxSlopeDeg) })
      }
      message={findings.join(" · ") || t("routes.steepness.gentle")}
      action={plan.sections.length > 0 ? action : undefined}
      testID="route-steepness"
    />
  );
}

export function DaylightBanner({ plan }: { plan: RoutePlan }) {
  const { clock } = useServices();
  const destination = plan.waypoints.at(-1)!;
  const warning = getDaylightWarning(clock.now(), plan.estMinutes, destination);

  return warning && <DaylightWarningBanner warning={warning} destination={destination} />;
}

function DaylightWarningBanner({
  warning,
  destination,
}: {
  warning: DaylightWarning;
  destination: LatLon;
}) {
  const { t } = useTranslation();
  const timeZone = useForecast(destination, null).data?.timeZone ?? getDeviceTimeZone();

  const message =
    warning.kind === "afterSunset"
      ? t("routes.daylight.startBy", {
          latestStart: getLocalDateTime(warning.latestStart, timeZone).time,
        })
      : t("routes.daylight.longerThanDaylight");
  return (
    <Banner
      tone="info"
      icon="moon"
      title={t("routes.daylight.afterSunset")}
      message={message}
      testID="route-daylight"
    />
  );
}

/** Floats above the map, beside the lines that it explains. */
export function OffTrailBanner({ plan }: { plan: RoutePlan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const lengthM = plan.sections
    .filter(({ kind }) => kind === "offTrail")
    .reduce((sumM, section) => sumM + section.lengthM, 0);

  if (lengthM === 0) return null;
  return (
    <Banner
      isFloating
      tone="warning"
      icon="footsteps"
      title={t("routes.offTrail.title", { distance: format.distance(Math.max(1, lengthM)).text })}
      message={t("routes.offTrail.message")}
      testID="route-off-trail"
    />
  );
}
