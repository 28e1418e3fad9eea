import { getFinalTotals } from "@toposcope/shared/tracking";
import { useTranslation } from "react-i18next";

import { useLiveStatistics } from "../../hooks/tracking/useLiveStatistics";
import { useFinishRecording } from "../../hooks/tracking/useRecorderCommands";
import type { Recording } from "../../tracking/recording";
import type { Action } from "../ui";
import { RecordingDialog } from "./RecordingDialog";

interface FinishDialogProps {
  recording: Recording;
  onClose: () => void;
}

/** The recording continues while this is open, so that a stray press of Stop loses nothing. */
export function FinishDialog({ recording, onClose }: FinishDialogProps) {
  const { t } = useTranslation();
  const { nowMs } = useLiveStatistics(recording);
  const finish = useFinishRecording();
  const isEmpty = recording.state.fixCount === 0;

  const continueAction: Action = {
    label: t("tracking.finish.continue"),
    onPress: onClose,
    testID: "finish-continue",
  };
  const saveAction: Action = {
    label: t("tracking.finish.save"),
    isLoading: finish.isPending,
    onPress: finish.mutate,
    testID: "finish-save",
  };

  return (
    <RecordingDialog
      title={t(isEmpty ? "tracking.finish.emptyTitle" : "tracking.finish.title")}
      message={isEmpty ? t("tracking.finish.emptyMessage") : undefined}
      totals={isEmpty ? null : getFinalTotals(recording.state, nowMs)}
      actions={isEmpty ? [continueAction] : [saveAction, continueAction]}
      error={finish.error}
      onDismiss={onClose}
      testID="finish"
    />
  );
}
