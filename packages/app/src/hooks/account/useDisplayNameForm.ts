import { useMutation } from "@tanstack/react-query";
import { updateAccount } from "@toposcope/shared/api";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  getDisplayNameLength,
  MAX_DISPLAY_NAME_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
} from "../../account/displayName";
import { getApiErrorCode } from "../../data/apiErrorCode";
import { useAppData } from "../../providers/AppDataContext";
import { useErrorText } from "../useErrorText";

const LIMITS = { minLength: MIN_DISPLAY_NAME_LENGTH, maxLength: MAX_DISPLAY_NAME_LENGTH };

/** Validates and saves a display name. Spread `fieldProps` on a `TextField`. */
export function useDisplayNameForm(initialName: string, onSaved: () => void) {
  const { t } = useTranslation();
  const { api: client, session } = useAppData();
  const getErrorText = useErrorText();
  const [displayName, setDisplayName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isTooShort = getDisplayNameLength(displayName) < MIN_DISPLAY_NAME_LENGTH;
  const isTooLong = getDisplayNameLength(displayName) > MAX_DISPLAY_NAME_LENGTH;
  const { mutate, error, isPending } = useMutation({
    async mutationFn() {
      const { data: user } = await updateAccount({ client, body: { displayName } });
      await session.updateUser(user);
    },
  });

  function submitName() {
    setHasSubmitted(true);
    if (!isTooShort && !isTooLong && !isPending) mutate(undefined, { onSuccess: () => onSaved() });
  }

  function getErrorMessage() {
    if (isTooLong) return t("common.nameTooLong", LIMITS);
    if (isTooShort && hasSubmitted) return t("account.displayName.tooShort", LIMITS);
    if (getApiErrorCode(error) === "invalid_request") return t("account.displayName.invalid");
    return error ? getErrorText(error).message : undefined;
  }

  const fieldProps = {
    label: t("account.displayName.label"),
    hint: t("account.displayName.hint", LIMITS),
    error: getErrorMessage(),
    value: displayName,
    onChangeText: setDisplayName,
    onSubmitEditing: submitName,
    autoCorrect: false,
    autoFocus: true,
    returnKeyType: "done",
    selectTextOnFocus: true,
    textContentType: "nickname",
    testID: "display-name",
  } as const;
  return { fieldProps, isPending, submitName };
}
