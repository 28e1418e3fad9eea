import type { CableCar, Direction } from "@toposcope/shared/api";
import {
  getCableCarDay,
  getLocalDateTime,
  type OperatingDay,
  type UnscheduledDay,
} from "@toposcope/shared/schedule";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useNow } from "../../hooks/useNow";
import { spacing } from "../../theme";
import { formatUpdateTime, joinFacts } from "../details/detailText";
import { Card, Chip, ListRow, SectionHeading, SegmentedControl, Text, type IconName } from "../ui";
import { DepartureGrid } from "./DepartureGrid";
import { formatHeadway, formatInterval } from "./departureText";

type NoticeState = UnscheduledDay["state"] | "finished";

const DIRECTIONS = ["up", "down"] as const;

const NOTICE_ICONS: Record<NoticeState, IconName> = {
  finished: "moon-outline",
  noService: "pause-circle-outline",
  outOfSeason: "lock-closed-outline",
  noTimetable: "help-circle-outline",
  timetableNotValid: "help-circle-outline",
};

export function TimetableSection({ cableCar }: { cableCar: CableCar }) {
  const { t } = useTranslation();
  const now = useNow();
  const [direction, setDirection] = useState<Direction>("up");
  const { timetable, timeZone } = cableCar;
  const days = {
    up: getCableCarDay(cableCar, "up", now),
    down: getCableCarDay(cableCar, "down", now),
  };
  const day = days[direction];

  return (
    <View>
      <SectionHeading title={t("cableCar.departures")} />
      <View style={styles.content}>
        {DIRECTIONS.some((value) => days[value].state === "operating") && (
          <SegmentedControl
            accessibilityLabel={t("cableCar.direction")}
            options={DIRECTIONS.map((value) => ({
              value,
              label: t(`cableCar.directions.${value}`),
              icon: `arrow-${value}` as const,
            }))}
            value={direction}
            onChange={setDirection}
            testID="cable-car-direction"
          />
        )}
        {day.state === "operating" ? <Rides day={day} now={now} /> : <Notice state={day.state} />}
        {timetable && (
          <Text variant="caption">
            {joinFacts([
              t("cableCar.localTime", getLocalDateTime(now, timeZone)),
              formatUpdateTime(timetable.updatedAt, timeZone, now),
            ])}
          </Text>
        )}
      </View>
    </View>
  );
}

function Rides({ day, now }: { day: OperatingDay; now: Date }) {
  const { t } = useTranslation();
  const { departures, nextDeparture, intervals, nextInterval } = day;

  return (
    <>
      {!nextDeparture && !nextInterval && <Notice state="finished" />}
      {intervals.map((interval, index) => (
        <ListRow
          key={index}
          icon="repeat"
          title={formatInterval(interval)}
          subtitle={formatHeadway(interval)}
          trailing={
            interval === nextInterval &&
            interval.start.instant <= now && (
              <Chip tone="primary" label={t("cableCar.scheduledNow")} />
            )
          }
          testID="cable-car-interval"
        />
      ))}
      {departures.length > 0 && <DepartureGrid day={day} now={now} />}
    </>
  );
}

function Notice({ state }: { state: NoticeState }) {
  const { t } = useTranslation();
  return (
    <Card variant="outlined" style={styles.notice} testID={`cable-car-${state}`}>
      <Chip tone="warning" icon={NOTICE_ICONS[state]} label={t(`cableCar.states.${state}.title`)} />
      <Text>{t(`cableCar.states.${state}.message`)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  notice: { gap: spacing.sm, padding: spacing.md },
});
