import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSetPaused } from "../../hooks/tracking/useRecorderCommands";
import { spacing } from "../../theme";
import type { Recording } from "../../tracking/recording";
import { MapPanel } from "../routes/MapPanel";
import { Button, ErrorBanner } from "../ui";
import { FinishDialog } from "./FinishDialog";
import { LiveStatistics } from "./LiveStatistics";

interface RecordingPanelProps {
  recording: Recording;
  onHeightChange: (height: number) => void;
}

export function RecordingPanel({ recording, onHeightChange }: RecordingPanelProps) {
  const { t } = useTranslation();
  const [isFinishing, setIsFinishing] = useState(false);
  const setPaused = useSetPaused();
  const command = recording.isPaused ? "resume" : "pause";

  const controls = (
    <View style={styles.controls}>
      <Button
        variant="secondary"
        icon="stop"
        label={t("tracking.stop")}
        onPress={() => setIsFinishing(true)}
        style={styles.stop}
        testID="track-stop"
      />
      <Button
        icon={recording.isPaused ? "play" : "pause"}
        label={t(`tracking.${command}`)}
        isLoading={setPaused.isPending}
        onPress={() => setPaused.mutate(!recording.isPaused)}
        style={styles.pause}
        testID={`track-${command}`}
      />
    </View>
  );

  return (
    <>
      <MapPanel isAboveTabBar onHeightChange={onHeightChange} footer={controls}>
        <LiveStatistics recording={recording} />
        {setPaused.error && <ErrorBanner error={setPaused.error} />}
      </MapPanel>
      {isFinishing && <FinishDialog recording={recording} onClose={() => setIsFinishing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", gap: spacing.md },
  stop: { flexGrow: 1, flexShrink: 1 },
  pause: { flexGrow: 6, flexShrink: 1 },
});
