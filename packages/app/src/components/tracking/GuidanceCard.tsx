import { getSunset } from "@toposcope/shared/route";
import type { Guidance, OnRouteGuidance } from "@toposcope/shared/tracking";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLiveStatistics } from "../../hooks/tracking/useLiveStatistics";
import { useReachedSummit } from "../../hooks/tracking/useReachedSummit";
import { useFormat } from "../../hooks/useFormat";
import { useServices } from "../../providers/ServicesContext";
import type { ColorName } from "../../theme";
import { formatInstruction } from "../../tracking/guidanceText";
import { getRecordingGuidance, hasSignal, type Recording } from "../../tracking/recording";
import { useMapSnapshot } from "../map";
import { Icon } from "../ui";
import { TrackCard } from "./TrackCard";

/** Says where to go next on the followed route. It must be a child of the map. */
export function GuidanceCard({ recording }: { recording: Recording }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { clock } = useServices();
  const guidance = getRecordingGuidance(recording);
  const { status } = useLiveStatistics(recording);
  const summit = useReachedSummit(recording);
  if (!guidance || !hasSignal(status) || (summit && guidance.kind === "arrived")) return null;

  function formatArrival({ remainingDurationS }: OnRouteGuidance): string {
    const arrival = dayjs(clock.now()).add(remainingDurationS, "second");
    const arrivalText = t("tracking.guidance.arrival", { time: arrival.format("HH:mm") });
    const sunset = getSunset(clock.now(), recording.state.lastFix!);
    if (!sunset) return arrivalText;

    const marginS = dayjs(sunset).diff(arrival, "second");
    const daylightText =
      marginS > 0
        ? t("tracking.guidance.beforeSunset", { duration: format.duration(marginS).text })
        : t("tracking.guidance.afterSunset");
    return `${arrivalText} · ${daylightText}`;
  }

  function listLines(current: Guidance): string[] {
    const instruction = formatInstruction(current, format.unitSystem);
    switch (current.kind) {
      case "approaching":
        return [instruction];
      case "offRoute":
        return [t("tracking.guidance.offRouteAlert"), instruction];
      case "arrived":
        return [instruction, t("tracking.guidance.arrivedHint")];
      case "onRoute": {
        const distance = format.distance(current.remainingDistanceM).text;
        const ascent = format.elevation(current.remainingAscentM).text;
        const remaining = current.waypoint.isLast
          ? t("tracking.guidance.remainingAscent", { ascent })
          : t("tracking.guidance.remaining", { distance, ascent });
        return [instruction, remaining, formatArrival(current)];
      }
    }
  }

  const isOffRoute = guidance.kind === "offRoute";
  const color = isOffRoute ? "danger" : "onInverse";
  return (
    <TrackCard
      icon={
        guidance.kind === "arrived" ? (
          <Icon name="flag" size={26} color="primaryOnInverse" />
        ) : (
          <DirectionArrow azimuthDeg={guidance.azimuthDeg} color={color} />
        )
      }
      lines={listLines(guidance)}
      color={color}
      backgroundColor={isOffRoute ? "dangerTint" : "inverse"}
      testID="track-guidance"
    />
  );
}

/** Points the same way as the route on the map beneath it. */
function DirectionArrow({ azimuthDeg, color }: { azimuthDeg: number; color: ColorName }) {
  const mapBearingDeg = useMapSnapshot(({ camera }) => Math.round(camera.bearingDeg));
  return (
    <View style={{ transform: [{ rotate: `${azimuthDeg - mapBearingDeg}deg` }] }}>
      <Icon name="arrow-up" size={28} color={color} />
    </View>
  );
}
