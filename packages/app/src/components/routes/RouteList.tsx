import { FlashList } from "@shopify/flash-list";
import type { RouteSummary } from "@toposcope/shared/route";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { useImportRoute } from "../../hooks/routes/useRouteFiles";
import { useRouteSummaries } from "../../hooks/routes/useRoutes";
import { useFormat } from "../../hooks/useFormat";
import { spacing } from "../../theme";
import { ShapeThumbnail } from "../charts/ShapeThumbnail";
import {
  Button,
  ButtonRow,
  EmptyState,
  ErrorState,
  ListRow,
  ListSkeleton,
  type Action,
} from "../ui";
import { ImportErrorDialog } from "./ImportErrorDialog";

/** The saved routes, with actions to plan or import another. It fills its parent. */
export function RouteList() {
  const { t } = useTranslation();
  const importMutation = useImportRoute();

  return (
    <View style={styles.container} testID="route-list">
      <RouteListContent
        planAction={{
          label: t("routes.planRoute"),
          icon: "git-branch-outline",
          onPress: () => router.push("/planner"),
          testID: "routes-plan",
        }}
        importAction={{
          label: t("gpx.import"),
          icon: "download-outline",
          isLoading: importMutation.isPending,
          onPress: importMutation.mutate,
          testID: "routes-import",
        }}
      />
      {importMutation.error && (
        <ImportErrorDialog error={importMutation.error} onClose={importMutation.reset} />
      )}
    </View>
  );
}

function RouteListContent({
  planAction,
  importAction,
}: {
  planAction: Action;
  importAction: Action;
}) {
  const { t } = useTranslation();
  const { data: routes, error, refetch } = useRouteSummaries();

  if (!routes) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.fill]}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />}
      </ScrollView>
    );
  }
  if (routes.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.fill]}>
        <EmptyState
          icon="trail-sign-outline"
          title={t("routes.empty.title")}
          message={t("routes.empty.message")}
          action={planAction}
          testID="routes-empty"
        >
          <Button variant="text" {...importAction} />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={routes}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <RouteRow route={item} onPress={() => router.push(`/routes/${item.id}`)} />
      )}
      // A new route is added at the top, and has to be seen there.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <ButtonRow>
          <Button variant="secondary" size="small" {...importAction} />
          <Button size="small" {...planAction} />
        </ButtonRow>
      }
    />
  );
}

export function RouteRow({ route, onPress }: { route: RouteSummary; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <ListRow
      leading={<ShapeThumbnail outline={route.outline} size={64} />}
      title={route.name}
      subtitle={t("routes.summary", {
        time: format.duration(route.estMinutes * 60).text,
        distance: format.distance(route.distanceM).text,
        ascent: format.elevation(route.ascentM).text,
      })}
      onPress={onPress}
      testID={`routes-row-${route.id}`}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  fill: { flexGrow: 1 },
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  header: { paddingVertical: spacing.sm },
});
