import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { getErrorCause } from "../data/errorCause";
import { useIsOnline } from "./useIsOnline";

/** Returns a function that describes an error in the user's words. */
export function useErrorText() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return useCallback(
    (error: unknown) => {
      const cause = getErrorCause(error);
      const key = cause === "unreachable" && !isOnline ? "offline" : cause;
      return {
        cause,
        title: t(`common.errors.${key}.title`),
        message: t(`common.errors.${key}.message`),
      };
    },
    [isOnline, t],
  );
}
