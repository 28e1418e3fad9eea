import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCodeRequest } from "../../hooks/account/useCodeRequest";
import { LegalLinks } from "../legal/LegalLinks";
import { Button, TextField } from "../ui";
import { SignInStep } from "./SignInStep";

/** Rejects obvious typing errors only. The server validates the address. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

interface EmailStepProps {
  initialEmail: string;
  /** Why the user is asked to sign in. */
  message: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, message, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation();
  const { requestCode, isPending, errorMessage } = useCodeRequest(onCodeSent);
  const [text, setText] = useState(initialEmail);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const email = text.trim().toLowerCase();
  const isValid = EMAIL_PATTERN.test(email);

  function submitEmail() {
    setHasSubmitted(true);
    if (isValid && !isPending) requestCode(email);
  }

  return (
    <SignInStep
      title={t("account.signIn")}
      message={message}
      onClose={() => router.back()}
      footer={
        <Button
          label={t("signIn.email.submit")}
          isLoading={isPending}
          onPress={submitEmail}
          testID="sign-in-send"
        />
      }
    >
      <TextField
        label={t("signIn.email.label")}
        placeholder={t("signIn.email.placeholder")}
        hint={t("signIn.email.hint")}
        error={hasSubmitted && !isValid ? t("signIn.email.invalid") : errorMessage}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitEmail}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus
        inputMode="email"
        returnKeyType="send"
        testID="sign-in-email"
      />
      <LegalLinks />
    </SignInStep>
  );
}
