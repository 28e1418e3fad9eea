import { GpxError, MAX_GPX_SIZE_BYTES } from "@toposcope/shared/gpx";
import { formatBytes } from "@toposcope/shared/units";
import { useTranslation } from "react-i18next";

import { useErrorText } from "./useErrorText";

/** Returns a function that names the cause of a failed GPX import in the user's words. */
export function useGpxErrorText() {
  const { t } = useTranslation();
  const getErrorText = useErrorText();

  return (error: unknown): string => {
    if (!(error instanceof GpxError)) return getErrorText(error).message;
    return t(`gpx.errors.${error.code}`, {
      lineNumber: error.lineNumber,
      maxSize: formatBytes(MAX_GPX_SIZE_BYTES).text,
    });
  };
}
