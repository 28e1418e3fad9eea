import { useQuery } from "@tanstack/react-query";
import type { PlanId } from "@toposcope/shared/api";
import { isLimitedFeature } from "@toposcope/shared/entitlement";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCloseWhenUnlocked } from "../../hooks/entitlement/useCloseWhenUnlocked";
import { usePurchase } from "../../hooks/entitlement/usePurchase";
import { useGateScreen } from "../../hooks/useGateScreen";
import { useServices } from "../../providers/ServicesContext";
import { IllustratedScreen } from "../illustrations/IllustratedScreen";
import { SummitIllustration } from "../illustrations/SummitIllustration";
import { LegalLinks } from "../legal/LegalLinks";
import { OutcomeBanner } from "./OutcomeBanner";
import { PaywallIntroduction } from "./PaywallIntroduction";
import { PlanList } from "./PlanList";
import { PurchaseButton } from "./PurchaseButton";

/** The `feature` parameter names the limit that opened the screen. */
export function PaywallScreen() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const insets = useSafeAreaInsets();
  const params = useLocalSearchParams();
  const feature = isLimitedFeature(params.feature) ? params.feature : null;
  const plansQuery = useQuery({ queryKey: ["plans"], queryFn: () => billing.getPlans() });
  const [planId, setPlanId] = useState<PlanId>("yearly");
  const selectedPlan = plansQuery.data?.find(({ id }) => id === planId) ?? plansQuery.data?.[0];
  const { outcome, isPurchasing, isRestoring, purchasePlan, restorePurchases } = usePurchase();
  useGateScreen("/paywall");
  useCloseWhenUnlocked(feature, outcome);

  return (
    <IllustratedScreen
      illustration={<SummitIllustration minSkyHeight={insets.top + 36} />}
      onClose={() => router.back()}
      footer={
        <>
          {outcome && <OutcomeBanner outcome={outcome} feature={feature} />}
          {selectedPlan && (
            <PurchaseButton
              plan={selectedPlan}
              feature={feature}
              isLoading={isPurchasing}
              onPress={() => purchasePlan(selectedPlan.id)}
            />
          )}
          <LegalLinks
            firstAction={{
              label: t("paywall.restore"),
              onPress: restorePurchases,
              isLoading: isRestoring,
              testID: "paywall-restore",
            }}
          />
        </>
      }
      testID="paywall-screen"
    >
      <PaywallIntroduction
        feature={feature}
        tier={selectedPlan?.id === "lifetime" ? "lifetime" : "premium"}
      />
      <PlanList plansQuery={plansQuery} selectedPlanId={selectedPlan?.id} onSelect={setPlanId} />
    </IllustratedScreen>
  );
}
