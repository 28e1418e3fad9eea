import type { TrackTotals } from "@toposcope/shared/tracking";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useDiscardRecording } from "../../hooks/tracking/useRecorderCommands";
import { spacing } from "../../theme";
import { Button, ConfirmDialog, Dialog, ErrorBanner, type Action } from "../ui";
import { TotalsRow } from "./TotalsRow";

interface RecordingDialogProps {
  title: string;
  message?: string;
  /** Null for a recording without a fix. */
  totals: TrackTotals | null;
  /** The first is the primary action. "Discard" follows them. */
  actions: Action[];
  error: Error | null;
  onDismiss?: () => void;
  testID: string;
}

/** Asks what to do with a recording, and confirms before discarding it. */
export function RecordingDialog({ totals, actions, error, ...dialogProps }: RecordingDialogProps) {
  const { t } = useTranslation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const discard = useDiscardRecording();
  const isBusy = actions.some(({ isLoading }) => isLoading);

  return (
    <>
      <Dialog isOpen={!isDiscarding} {...dialogProps}>
        {totals && <TotalsRow totals={totals} testID={dialogProps.testID} />}
        {error && <ErrorBanner error={error} />}
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              {...action}
              variant={index === 0 ? "primary" : "secondary"}
              disabled={isBusy && !action.isLoading}
            />
          ))}
          <Button
            variant="text"
            label={t("tracking.discard.action")}
            disabled={isBusy}
            onPress={() => setIsDiscarding(true)}
            testID={`${dialogProps.testID}-discard`}
          />
        </View>
      </Dialog>
      <ConfirmDialog
        isOpen={isDiscarding}
        isDestructive
        title={t("tracking.discard.title")}
        message={t("tracking.discard.message")}
        confirmLabel={t("tracking.discard.action")}
        isPending={discard.isPending}
        error={discard.error}
        onConfirm={discard.mutate}
        onCancel={() => setIsDiscarding(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginBottom: -spacing.md },
});
