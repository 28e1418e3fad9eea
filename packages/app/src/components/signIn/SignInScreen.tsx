import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGateScreen } from "../../hooks/useGateScreen";
import { CodeStep } from "./CodeStep";
import { DisplayNameStep } from "./DisplayNameStep";
import { EmailStep } from "./EmailStep";

const REASONS = ["challenges", "flyoverExport", "offlineRegion"] as const;

export function SignInScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ feature?: string; email?: string }>();
  const reason = REASONS.find((feature) => feature === params.feature) ?? "general";
  const [step, setStep] = useState<"email" | "code" | "displayName">("email");
  const [email, setEmail] = useState(String(params.email ?? ""));
  useGateScreen("/sign-in");

  if (step === "displayName") return <DisplayNameStep onDone={() => router.back()} />;
  if (step === "code")
    return (
      <CodeStep
        email={email}
        onBack={() => setStep("email")}
        onSignedIn={({ isNewUser }) => (isNewUser ? setStep("displayName") : router.back())}
      />
    );
  return (
    <EmailStep
      initialEmail={email}
      message={t(`signIn.reasons.${reason}`)}
      onCodeSent={(recipient) => {
        setEmail(recipient);
        setStep("code");
      }}
    />
  );
}
