import { getFinalTotals } from "@toposcope/shared/tracking";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useFinishRecording, useSetPaused } from "../../hooks/tracking/useRecorderCommands";
import { useRecorderSnapshot } from "../../hooks/tracking/useTracking";
import type { Action } from "../ui";
import { RecordingDialog } from "./RecordingDialog";

/** Opens at launch when the previous process ended during a recording. */
export function RecoveryDialog() {
  const { t } = useTranslation();
  const { recording, isRecovered } = useRecorderSnapshot();
  const setPaused = useSetPaused();
  const finish = useFinishRecording();
  if (!recording || !isRecovered) return null;

  const { lastFix } = recording.state;
  const resumeAction: Action = {
    label: t("tracking.recovery.resume"),
    isLoading: setPaused.isPending,
    onPress: () => setPaused.mutate(false, { onSuccess: () => router.navigate("/track") }),
    testID: "recovery-resume",
  };
  const saveAction: Action = {
    label: t("tracking.finish.save"),
    isLoading: finish.isPending,
    onPress: finish.mutate,
    testID: "recovery-save",
  };

  return (
    <RecordingDialog
      title={t("tracking.recovery.title")}
      message={t("tracking.recovery.message", { name: recording.name })}
      totals={lastFix && getFinalTotals(recording.state, lastFix.t)}
      actions={lastFix ? [resumeAction, saveAction] : [resumeAction]}
      error={setPaused.error ?? finish.error}
      testID="recovery"
    />
  );
}
