import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useRecorderSnapshot, useTracking } from "../../hooks/tracking/useTracking";
import { usePermission, type Permission } from "../../hooks/usePermission";
import { usePosition } from "../../hooks/usePosition";
import { LayerLegends } from "../layers/LayerLegends";
import { MapPlaceholder } from "../map";
import { EmptyState, ErrorState, Screen } from "../ui";
import { GuidanceCard } from "./GuidanceCard";
import { RecordingMap } from "./RecordingMap";
import { RecordingPanel } from "./RecordingPanel";
import { SetupPanel } from "./SetupPanel";
import { SummitCard } from "./SummitCard";
import { TrackNotices } from "./TrackNotices";

export function TrackScreen() {
  const { t } = useTranslation();
  const { recorder } = useTracking();
  const { isLoaded, recording, error } = useRecorderSnapshot();
  const permission = usePermission("location");
  const { position, error: positionError } = usePosition();
  const [panelHeight, setPanelHeight] = useState(0);

  if (!isLoaded && error) {
    return (
      <Screen title={t("tracking.title")}>
        <ErrorState error={error} onRetry={() => recorder.recover()} />
      </Screen>
    );
  }
  if (!isLoaded || !permission.state) return <MapPlaceholder />;
  // A recording stays visible without the permission, so that it can still be saved.
  if (!permission.isGranted && !recording) return <LocationRequired permission={permission} />;

  return (
    <View style={styles.screen} testID="track-screen">
      <RecordingMap recording={recording} position={position} bottomPadding={panelHeight}>
        {recording && <GuidanceCard recording={recording} />}
        {recording && <SummitCard recording={recording} />}
        <TrackNotices isLocationOff={positionError !== null} />
        <LayerLegends isCompact />
      </RecordingMap>
      {recording ? (
        <RecordingPanel recording={recording} onHeightChange={setPanelHeight} />
      ) : (
        <SetupPanel position={position} onHeightChange={setPanelHeight} />
      )}
    </View>
  );
}

function LocationRequired({ permission }: { permission: Permission }) {
  const { t } = useTranslation();
  const isBlocked = permission.state === "blocked";

  return (
    <Screen title={t("tracking.title")} testID="track-location-required">
      <EmptyState
        icon="location"
        title={t("tracking.locationRequired.title")}
        message={t("tracking.locationRequired.message")}
        action={{
          label: t(isBlocked ? "common.openSettings" : "tracking.locationRequired.allow"),
          onPress: permission.requestOrOpenSettings,
          testID: "track-allow-location",
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
