import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import type { Activity } from "../../db/user/activities";
import { useTrackSamples } from "../../hooks/activities/useActivities";
import { useServices } from "../../providers/ServicesContext";
import { spacing } from "../../theme";
import { MapPlaceholder } from "../map";
import { TotalsRow } from "../tracking/TotalsRow";
import { Card, Text, Touchable } from "../ui";
import { formatDayAndTime } from "./activityDates";
import { SummitCountChip } from "./SummitCountChip";
import { TrackMap } from "./TrackMap";

export function LatestActivityCard({ activity }: { activity: Activity }) {
  const { clock } = useServices();
  const samples = useTrackSamples(activity).data;
  const openActivity = () => router.push(`/activities/${activity.id}`);

  return (
    <Card variant="outlined" style={styles.card}>
      <View aria-hidden style={styles.map}>
        {samples?.length ? <TrackMap samples={samples} /> : <MapPlaceholder />}
        {/* Covers the map, so that a drag scrolls the list. */}
        <Touchable onPress={openActivity} style={StyleSheet.absoluteFill} />
      </View>
      <Touchable
        onPress={openActivity}
        style={styles.summary}
        testID={`activity-item-${activity.id}`}
      >
        <View style={styles.header}>
          <View style={styles.title}>
            <Text variant="heading" numberOfLines={2}>
              {activity.name}
            </Text>
            <Text variant="caption">{formatDayAndTime(activity.startedAt, clock.now())}</Text>
          </View>
          <SummitCountChip activityId={activity.id} />
        </View>
        <TotalsRow totals={activity} testID="latest-activity" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: spacing.sm },
  map: { height: 192 },
  summary: { gap: spacing.sm, padding: spacing.lg },
  header: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  title: { flex: 1, gap: 2 },
});
