import { useMutation } from "@tanstack/react-query";
import { verifySignInCode, type SignInResult } from "@toposcope/shared/api";
import { useState } from "react";

import { CODE_LENGTH, extractCode, MAX_ATTEMPT_COUNT } from "../../account/signInCode";
import { getApiErrorCode } from "../../data/apiErrorCode";
import { useAppData } from "../../providers/AppDataContext";

type EntryStatus = "typing" | "checking" | "wrong" | "expired" | "locked" | "failed";

/** Holds the typed code, and signs in as soon as it is complete. */
export function useCodeEntry(email: string, onSignedIn: (result: SignInResult) => void) {
  const { api: client, session } = useAppData();
  const [code, setCode] = useState("");
  const [remainingAttemptCount, setRemainingAttemptCount] = useState(MAX_ATTEMPT_COUNT);
  const { mutate, reset, error, isPending } = useMutation({
    async mutationFn(completeCode: string) {
      const { data } = await verifySignInCode({ client, body: { email, code: completeCode } });
      await session.signIn(data);
      return data;
    },
    onError(failure) {
      if (getApiErrorCode(failure) !== "code_wrong") return;
      setRemainingAttemptCount((count) => count - 1);
      setCode("");
    },
  });

  function submitCode(completeCode: string) {
    mutate(completeCode, { onSuccess: onSignedIn });
  }

  function changeCode(text: string) {
    const nextCode = extractCode(text);
    if (isPending || nextCode === code) return;
    setCode(nextCode);
    reset();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function resetEntry() {
    setCode("");
    setRemainingAttemptCount(MAX_ATTEMPT_COUNT);
    reset();
  }

  function getStatus(): EntryStatus {
    const errorCode = getApiErrorCode(error);
    if (isPending) return "checking";
    if (errorCode === "code_locked" || remainingAttemptCount === 0) return "locked";
    if (errorCode === "code_expired") return "expired";
    if (errorCode === "code_wrong") return "wrong";
    return error ? "failed" : "typing";
  }

  return {
    code,
    status: getStatus(),
    error,
    remainingAttemptCount,
    changeCode,
    retryCode: () => submitCode(code),
    resetEntry,
  };
}
