import type { CableCar, Direction } from "@toposcope/shared/api";
import { getCableCarDay, type CableCarDay } from "@toposcope/shared/schedule";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useIsNarrowScreen } from "../../hooks/useIsNarrowScreen";
import { useNow } from "../../hooks/useNow";
import { ChipRow } from "../details/ChipRow";
import { joinFacts } from "../details/detailText";
import { Chip, Text } from "../ui";
import { formatCountdown, formatHeadway, formatInterval } from "./departureText";

/** The next rides in each direction, for a card. */
export function NextDepartures({ cableCar }: { cableCar: CableCar }) {
  const { t } = useTranslation();
  const now = useNow();
  const days: Record<Direction, CableCarDay> = {
    up: getCableCarDay(cableCar, "up", now),
    down: getCableCarDay(cableCar, "down", now),
  };

  if (days.up.state !== "operating" && days.down.state !== "operating") {
    return <RideChips day={days.up} now={now} />;
  }
  return (["up", "down"] as const).map((direction) => (
    <ChipRow key={direction}>
      <Text variant="label" color="caption" style={styles.direction}>
        {t(`cableCar.shortDirections.${direction}`)}
      </Text>
      <RideChips day={days[direction]} now={now} />
    </ChipRow>
  ));
}

function RideChips({ day, now }: { day: CableCarDay; now: Date }) {
  const { t } = useTranslation();
  const laterDepartureCount = useIsNarrowScreen() ? 1 : 2;

  if (day.state !== "operating") {
    return <Chip tone="surface" label={t(`cableCar.states.${day.state}.title`)} />;
  }

  const { departures, nextDeparture, nextInterval } = day;
  if (nextInterval && (!nextDeparture || nextInterval.start.instant < nextDeparture.instant)) {
    return (
      <>
        <Chip
          tone={nextInterval.start.instant <= now ? "primary" : "surface"}
          label={formatInterval(nextInterval)}
        />
        <Text variant="caption">{formatHeadway(nextInterval)}</Text>
      </>
    );
  }
  if (!nextDeparture) return <Chip tone="surface" label={t("cableCar.states.finished.title")} />;

  const laterDepartures = departures.filter(({ instant }) => instant > nextDeparture.instant);
  return (
    <>
      <Chip
        tone="primary"
        label={joinFacts([nextDeparture.time, formatCountdown(nextDeparture, now)])}
      />
      {laterDepartures.slice(0, laterDepartureCount).map(({ instant, time }) => (
        <Chip key={instant.getTime()} tone="surface" label={time} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  direction: { minWidth: 38 },
});
