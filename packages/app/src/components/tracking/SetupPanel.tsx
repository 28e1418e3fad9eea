import { MAX_ACCURACY_M } from "@toposcope/shared/tracking";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useRouteSummaries } from "../../hooks/routes/useRoutes";
import { useStartRecording } from "../../hooks/tracking/useRecorderCommands";
import { useFormat } from "../../hooks/useFormat";
import type { Position } from "../../services/locationService";
import { useTrackSetupStore } from "../../stores/trackSetupStore";
import { spacing } from "../../theme";
import { MapPanel } from "../routes/MapPanel";
import { Button, Chip, ErrorBanner, Text } from "../ui";
import { ActivityTypePicker } from "./ActivityTypePicker";
import { RoutePicker } from "./RoutePicker";

interface SetupPanelProps {
  position: Position | null;
  onHeightChange: (height: number) => void;
}

export function SetupPanel({ position, onHeightChange }: SetupPanelProps) {
  const { t } = useTranslation();
  const { type, routeId, setType, setRouteId } = useTrackSetupStore();
  const routes = useRouteSummaries().data ?? [];
  const route = routes.find(({ id }) => id === routeId);
  const start = useStartRecording();

  return (
    <MapPanel
      isAboveTabBar
      onHeightChange={onHeightChange}
      footer={
        <Button
          label={t("tracking.start")}
          icon="play"
          isLoading={start.isPending}
          onPress={() => start.mutate({ type, route })}
          testID="track-start"
        />
      }
    >
      <View style={styles.header}>
        <Text variant="smallTitle" role="heading">
          {t("tracking.newActivity")}
        </Text>
        <SignalChip position={position} />
      </View>
      <View style={styles.options}>
        <ActivityTypePicker value={type} onChange={setType} />
        <RoutePicker routes={routes} route={route} onChange={setRouteId} />
        {start.error && <ErrorBanner error={start.error} />}
      </View>
    </MapPanel>
  );
}

function SignalChip({ position }: { position: Position | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const accuracyM = position?.accuracyM ?? Infinity;

  if (!position) return <Chip tone="info" isLoading label={t("tracking.status.waitingForGps")} />;
  if (accuracyM > MAX_ACCURACY_M) {
    return <Chip tone="warning" icon="locate" label={t("tracking.weakSignal")} />;
  }
  const accuracy = format.elevation(accuracyM).text;
  return <Chip tone="success" icon="locate" label={t("tracking.accuracy", { accuracy })} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  options: { gap: spacing.sm, marginBottom: -spacing.sm },
});
