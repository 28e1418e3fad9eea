import type { RoutePlan } from "@toposcope/shared/route";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsNarrowScreen } from "../../hooks/useIsNarrowScreen";
import { useIsShortScreen } from "../../hooks/useIsShortScreen";
import { radii, sizes, spacing } from "../../theme";
import { ElevationChart } from "../charts/ElevationChart";
import { Skeleton, Text } from "../ui";
import { DaylightBanner, SteepnessBanner } from "./RouteNotices";
import { RouteStats } from "./RouteStats";
import type { RouteView } from "./useRouteView";

const CHART_HEIGHT = 104;
const NARROW_CHART_HEIGHT = 88;

/** The first row of a route's sheet. */
export function SheetHeading({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.heading}>
      <Text variant="heading" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function RouteOverview({ plan, view }: { plan: RoutePlan; view: RouteView }) {
  const isNarrowScreen = useIsNarrowScreen();
  const isShortScreen = useIsShortScreen();
  const steepnessBanner = (
    <SteepnessBanner plan={plan} onOpenSections={() => view.setIsSectionListOpen(true)} />
  );

  return (
    <View style={styles.overview}>
      <RouteStats plan={plan} />
      {/* A collapsed sheet must not hide the avalanche warning. */}
      {isShortScreen && steepnessBanner}
      <ElevationChart
        samples={plan.samples}
        cursorDistanceM={view.cursor?.distanceM}
        onCursorChange={view.setCursor}
        height={isNarrowScreen ? NARROW_CHART_HEIGHT : CHART_HEIGHT}
        testID="route-chart"
      />
      {!isShortScreen && steepnessBanner}
      <DaylightBanner plan={plan} />
    </View>
  );
}

export function RouteOverviewSkeleton() {
  const { t } = useTranslation();

  return (
    <View
      accessible
      aria-busy
      aria-label={t("common.loading")}
      style={styles.overview}
      testID="route-skeleton"
    >
      <View style={styles.statistics}>
        {[0, 1, 2, 3].map((column) => (
          <Skeleton key={column} width="21%" height={44} />
        ))}
      </View>
      <Skeleton height={CHART_HEIGHT} radius={radii.control} />
      <Skeleton height={sizes.touchTarget} radius={radii.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin takes back the height that the chip's touch target adds.
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginBottom: -spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.xs },
  overview: { gap: spacing.sm },
  statistics: { flexDirection: "row", justifyContent: "space-between" },
});
