import { isFeatureUnlimited, type LimitedFeature } from "@toposcope/shared/entitlement";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useEntitlement } from "../../hooks/entitlement/useEntitlement";
import type { StoreOutcome } from "../../hooks/entitlement/usePurchase";
import { spacing } from "../../theme";
import { Banner } from "../ui";

const TONES = {
  alreadyOwned: "success",
  cancelled: "info",
  failed: "danger",
  lifetimeOnly: "success",
  nothingToRestore: "info",
  pending: "warning",
  restoreFailed: "danger",
  unavailable: "danger",
} as const;

interface OutcomeBannerProps {
  outcome: StoreOutcome;
  feature: LimitedFeature | null;
}

/** Explains why the paywall is still open after a purchase or a restore. */
export function OutcomeBanner({ outcome, feature }: OutcomeBannerProps) {
  const { t } = useTranslation();
  const { tier } = useEntitlement();
  const hasSucceeded = outcome === "purchased" || outcome === "restored";
  if (hasSucceeded && (!feature || isFeatureUnlimited(tier, feature))) return null;

  const notice = hasSucceeded ? "lifetimeOnly" : outcome;
  return (
    <Banner
      tone={TONES[notice]}
      icon={notice === "pending" ? "time" : undefined}
      title={t(`paywall.outcomes.${notice}.title`)}
      message={t(`paywall.outcomes.${notice}.message`)}
      style={styles.banner}
      testID="paywall-outcome"
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
