import type { SignInResult } from "@toposcope/shared/api";
import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCodeEntry } from "../../hooks/account/useCodeEntry";
import { useCodeRequest } from "../../hooks/account/useCodeRequest";
import { useBackButton } from "../../hooks/useBackButton";
import { useCountdown } from "../../hooks/useCountdown";
import { showSnackbar } from "../../stores/snackbarStore";
import { spacing } from "../../theme";
import { Banner, Button, ErrorBanner, Text } from "../ui";
import { CodeField } from "./CodeField";
import { SignInStep } from "./SignInStep";

const RESEND_DELAY_S = 30;

interface CodeStepProps {
  email: string;
  onBack: () => void;
  onSignedIn: (result: SignInResult) => void;
}

export function CodeStep({ email, onBack, onSignedIn }: CodeStepProps) {
  const { t } = useTranslation();
  const entry = useCodeEntry(email, onSignedIn);
  const { remainingS, restartCountdown } = useCountdown(RESEND_DELAY_S);
  const resend = useCodeRequest(() => {
    entry.resetEntry();
    restartCountdown();
    showSnackbar({ message: t("signIn.code.resent") });
  });
  const { status } = entry;
  const needsNewCode = status === "expired" || status === "locked";
  const canResend = needsNewCode || remainingS === 0;
  useBackButton(useIsFocused(), onBack);

  return (
    <SignInStep
      title={t("signIn.code.title")}
      message={t("signIn.code.message", { email })}
      onBack={onBack}
      footer={
        canResend ? (
          <Button
            variant={needsNewCode ? "primary" : "secondary"}
            label={t("signIn.code.resend")}
            isLoading={resend.isPending}
            onPress={() => resend.requestCode(email)}
            testID="sign-in-resend"
          />
        ) : (
          <Text variant="subtitle" align="center" style={styles.countdown}>
            {t("signIn.code.resendIn", { remainingS })}
          </Text>
        )
      }
    >
      <CodeField
        code={entry.code}
        onChange={entry.changeCode}
        error={
          status === "wrong"
            ? t("signIn.code.wrong", { count: entry.remainingAttemptCount })
            : undefined
        }
        isChecking={status === "checking"}
        disabled={needsNewCode}
      />
      {needsNewCode && (
        <Banner
          tone="warning"
          icon={status === "locked" ? "lock-closed" : "time"}
          message={t(`signIn.code.${status}`)}
        />
      )}
      {status === "failed" && <ErrorBanner error={entry.error} onRetry={entry.retryCode} />}
      {resend.errorMessage !== undefined && <Banner tone="danger" message={resend.errorMessage} />}
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.lg, fontVariant: ["tabular-nums"] },
});
