import { GpxError, MAX_GPX_SIZE_BYTES } from "@toposcope/shared/gpx";
import { formatBytes } from "@toposcope/shared/units";
import { useTranslation } from "react-i18next";

import { useErrorText } from "../../hooks/useErrorText";
import { Button, Dialog } from "../ui";

/** Names the cause of a failed GPX import. */
export function ImportErrorDialog({ error, onClose }: { error: Error; onClose: () => void }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const maxSize = formatBytes(MAX_GPX_SIZE_BYTES).text;
  const message =
    error instanceof GpxError
      ? t(`gpx.errors.${error.code}`, { lineNumber: error.lineNumber, maxSize })
      : getErrorText(error).message;

  return (
    <Dialog isOpen title={t("gpx.importFailed")} message={message} onDismiss={onClose}>
      <Button
        variant="secondary"
        label={t("common.close")}
        onPress={onClose}
        testID="dialog-cancel"
      />
    </Dialog>
  );
}
