import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Activity } from "../../db/user/activities";
import { useActivity, useTrackSamples } from "../../hooks/activities/useActivities";
import { useReplay } from "../../hooks/activities/useReplay";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { radii, spacing, useTheme } from "../../theme";
import { ElevationChart } from "../charts/ElevationChart";
import { MapPlaceholder } from "../map";
import { MapPanel } from "../routes/MapPanel";
import { TotalsRow } from "../tracking/TotalsRow";
import { EmptyState, ErrorBanner, ErrorState, MapButton, Screen, Skeleton } from "../ui";
import { ActivityActions, DeleteActivityRow } from "./ActivityActions";
import { ActivityDetails } from "./ActivityDetails";
import { ActivityHeader } from "./ActivityHeader";
import { ReplayMap } from "./ReplayMap";

const CHART_HEIGHT = 112;
/** The handle and the gap above the footer. */
const SHEET_FRAME_HEIGHT = 40;
const MAX_SHEET_HEIGHT_RATIO = 0.55;

export function ActivityScreen({ activityId }: { activityId: string }) {
  const { t } = useTranslation();
  const query = useActivity(activityId);

  if (query.data) return <ActivityView activity={query.data} />;
  if (query.isPending) return <MapPlaceholder />;
  return (
    <Screen onBack={() => router.back()}>
      {query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <EmptyState
          icon="footsteps"
          title={t("activities.detail.missing")}
          action={{
            label: t("activities.detail.showAll"),
            onPress: () => router.dismissTo("/activities"),
          }}
          testID="activity-missing"
        />
      )}
    </Screen>
  );
}

function ActivityView({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const { data: samples, error, isPending, refetch } = useTrackSamples(activity);
  const replay = useReplay(activity.distanceM);
  const [summarySize, handleSummaryLayout] = useLayoutSize();
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const minSheetHeight =
    SHEET_FRAME_HEIGHT +
    summarySize.height +
    footerSize.height +
    Math.max(insets.bottom, spacing.lg);
  const heightWithChart = minSheetHeight + spacing.lg + CHART_HEIGHT;
  // The collapsed sheet ends beneath the chart or, where that leaves too little map, above it.
  const sheetHeight =
    heightWithChart < MAX_SHEET_HEIGHT_RATIO * window.height ? heightWithChart : minSheetHeight;
  const footer = (
    <View onLayout={handleFooterLayout} style={styles.footer}>
      <ActivityActions activity={activity} />
    </View>
  );

  return (
    <View style={styles.screen} testID="activity-screen">
      {samples?.length ? (
        <ReplayMap samples={samples} replay={replay} bottomPadding={sheetHeight} />
      ) : (
        <MapPlaceholder />
      )}
      <MapButton
        icon="chevron-back"
        accessibilityLabel={t("common.back")}
        onPress={() => router.back()}
        style={[styles.back, { top: insets.top + spacing.sm }]}
        testID="activity-back"
      />
      <MapPanel collapsedHeight={sheetHeight} footer={footer}>
        <View onLayout={handleSummaryLayout} style={styles.summary}>
          <ActivityHeader activity={activity} />
          <TotalsRow totals={activity} size="medium" testID="activity" />
        </View>
        {isPending && <Skeleton height={CHART_HEIGHT} radius={radii.control} />}
        {error && <ErrorBanner error={error} onRetry={refetch} />}
        {samples && (
          <ElevationChart
            samples={samples}
            cursorDistanceM={replay.distanceM}
            onCursorChange={({ distanceM }) => replay.seekTo(distanceM)}
            color={colors.recordedTrack}
            height={CHART_HEIGHT}
            testID="activity-chart"
          />
        )}
        <ActivityDetails activity={activity} />
        <DeleteActivityRow activityId={activity.id} />
      </MapPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  summary: { gap: spacing.lg },
  footer: { gap: spacing.sm },
  back: { position: "absolute", left: spacing.lg },
});
