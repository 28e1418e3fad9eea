import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useBackButton } from "../../hooks/useBackButton";
import { useIsNarrowScreen } from "../../hooks/useIsNarrowScreen";
import { useOnboardingStore } from "../../stores/onboardingStore";
import { FinderIllustration } from "../illustrations/FinderIllustration";
import { IllustratedScreen } from "../illustrations/IllustratedScreen";
import { MapIllustration } from "../illustrations/MapIllustration";
import { TrackIllustration } from "../illustrations/TrackIllustration";
import { Text } from "../ui";
import { EXPLAINED_PERMISSIONS } from "./explainedPermissions";
import { PermissionActions } from "./PermissionActions";
import { StepIndicator } from "./StepIndicator";

const ILLUSTRATIONS = {
  camera: <FinderIllustration />,
  location: <MapIllustration />,
  backgroundLocation: <TrackIllustration />,
};

/** Explains and requests one permission per step. Every answer leads to the next step. */
export function OnboardingScreen() {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const completeOnboarding = useOnboardingStore((state) => state.completeOnboarding);
  const [stepIndex, setStepIndex] = useState(0);
  const kind = EXPLAINED_PERMISSIONS[stepIndex]!;
  useBackButton(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  function finishStep() {
    if (stepIndex === EXPLAINED_PERMISSIONS.length - 1) completeOnboarding();
    else setStepIndex(stepIndex + 1);
  }

  return (
    <IllustratedScreen
      illustration={ILLUSTRATIONS[kind]}
      footer={<PermissionActions kind={kind} onDone={finishStep} />}
      testID="onboarding-screen"
    >
      <StepIndicator stepIndex={stepIndex} stepCount={EXPLAINED_PERMISSIONS.length} />
      <Text variant={isNarrowScreen ? "title" : "largeTitle"} role="heading" aria-live="polite">
        {t(`onboarding.${kind}.title`)}
      </Text>
      <Text variant={isNarrowScreen ? "body" : "largeBody"}>{t(`onboarding.${kind}.message`)}</Text>
    </IllustratedScreen>
  );
}
