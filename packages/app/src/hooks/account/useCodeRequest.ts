import { useMutation } from "@tanstack/react-query";
import { requestSignInCode } from "@toposcope/shared/api";
import { isAxiosError } from "axios";
import { useTranslation } from "react-i18next";

import { getApiErrorCode } from "../../data/apiErrorCode";
import { useAppData } from "../../providers/AppDataContext";
import { useErrorText } from "../useErrorText";

/** Has the server mail a sign-in code, and words a failure. */
export function useCodeRequest(onSent: (email: string) => void) {
  const { t } = useTranslation();
  const { api: client } = useAppData();
  const getErrorText = useErrorText();
  const { mutate, error, isPending } = useMutation({
    mutationFn: (email: string) => requestSignInCode({ client, body: { email } }),
    onSuccess: (_response, email) => onSent(email),
  });

  function getErrorMessage() {
    const retryAfterS = isAxiosError(error) && Number(error.response?.headers["retry-after"]);
    if (retryAfterS) return t("signIn.rateLimited", { count: Math.ceil(retryAfterS / 60) });
    if (getApiErrorCode(error) === "invalid_request") return t("signIn.email.invalid");
    if (getApiErrorCode(error) === "email_refused") return t("signIn.email.refused");
    return error ? getErrorText(error).message : undefined;
  }

  return { requestCode: mutate, isPending, errorMessage: getErrorMessage() };
}
