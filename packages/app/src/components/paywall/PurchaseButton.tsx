import { isFeatureUnlimited, type LimitedFeature } from "@toposcope/shared/entitlement";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useEntitlement } from "../../hooks/entitlement/useEntitlement";
import type { Plan } from "../../services/billing";
import { spacing } from "../../theme";
import { Button, Text } from "../ui";

interface PurchaseButtonProps {
  plan: Plan;
  feature: LimitedFeature | null;
  isLoading: boolean;
  onPress: () => void;
}

/** The button, above what the plan costs and when. */
export function PurchaseButton({ plan, feature, ...buttonProps }: PurchaseButtonProps) {
  const { t } = useTranslation();
  const { id, priceText, trialDays } = plan;
  const isOwned = useEntitlement().ownsLifetime && id === "lifetime";
  const offer = id === "yearly" && trialDays !== null ? "trial" : (`plans.${id}` as const);
  const keepsLimit = id === "lifetime" && feature !== null && !isFeatureUnlimited(id, feature);
  const actionLabel = t(`paywall.${offer}.action`, { priceText, trialDays: trialDays ?? 0 });

  return (
    <View style={styles.offer}>
      <Button
        label={isOwned ? t("paywall.outcomes.alreadyOwned.title") : actionLabel}
        disabled={isOwned}
        testID="paywall-purchase"
        {...buttonProps}
      />
      <Text
        variant="caption"
        color={keepsLimit ? "warning" : "caption"}
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {keepsLimit ? t("paywall.lifetimeKeepsLimit") : t(`paywall.${offer}.terms`, { priceText })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.sm },
});
