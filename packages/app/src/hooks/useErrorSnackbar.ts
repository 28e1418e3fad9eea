import { useCallback } from "react";

import { showSnackbar } from "../stores/snackbarStore";
import { useErrorText } from "./useErrorText";

/** Returns a function that reports the failure of an action that has no error state on screen. */
export function useErrorSnackbar(): (error: unknown) => void {
  const getErrorText = useErrorText();
  return useCallback(
    (error) => showSnackbar({ message: getErrorText(error).message }),
    [getErrorText],
  );
}
