import { getGracePeriodEnd } from "@toposcope/shared/entitlement";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";

import { isPurchaseOwnedElsewhere } from "../../data/entitlementSync";
import { useEntitlement } from "../../hooks/entitlement/useEntitlement";
import { useAccountEntitlementCheck } from "../../hooks/entitlement/useEntitlementChecks";
import { useLimitTexts } from "../../hooks/entitlement/useLimitTexts";
import { spacing } from "../../theme";
import { formatDate } from "../details/detailText";
import { openLink } from "../details/openLink";
import { SummitIllustration } from "../illustrations/SummitIllustration";
import { Banner, Button, Card, Text } from "../ui";

const SUBSCRIPTIONS_URL =
  Platform.OS === "android"
    ? "https://play.google.com/store/account/subscriptions"
    : "https://apps.apple.com/account/subscriptions";
/** With less room for the text, the button moves beneath it. */
const MIN_TEXT_WIDTH = 120;

export function PlanCard() {
  const { t } = useTranslation();
  const { tier, trial } = useEntitlement();
  const { fontScale } = useWindowDimensions();
  const description = usePlanDescription();
  const { data: syncResult } = useAccountEntitlementCheck();

  return (
    <Card variant="outlined" style={styles.card}>
      <View aria-hidden style={styles.illustration}>
        <SummitIllustration minSkyHeight={40} />
      </View>
      <View style={styles.content}>
        <View accessible style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="heading" testID="settings-plan">
            {t(`settings.plan.names.${trial ? "trial" : tier}`)}
          </Text>
          <Text variant="caption">{description}</Text>
        </View>
        {tier === "premium" ? (
          <Button
            size="small"
            variant="secondary"
            label={t("settings.plan.manage")}
            onPress={() => openLink({ url: SUBSCRIPTIONS_URL })}
          />
        ) : (
          <Button
            size="small"
            variant="secondary"
            label={t("settings.plan.showPlans")}
            onPress={() => router.navigate("/paywall")}
            testID="settings-show-plans"
          />
        )}
      </View>
      {syncResult && isPurchaseOwnedElsewhere(syncResult) && (
        <Banner tone="warning" message={t("account.purchaseOwned")} style={styles.banner} />
      )}
    </Card>
  );
}

function usePlanDescription(): string {
  const { t } = useTranslation();
  const limitTexts = useLimitTexts();
  const { expiresAt, trial, ownsLifetime, isRenewalUnconfirmed } = useEntitlement();

  if (expiresAt === null)
    return t(ownsLifetime ? "settings.plan.lifetime" : "settings.plan.free", limitTexts);
  if (isRenewalUnconfirmed) {
    const date = formatDate(getGracePeriodEnd(expiresAt));
    return t("settings.plan.unconfirmed", { date });
  }
  const date = formatDate(new Date(expiresAt));
  return t(trial ? "settings.plan.trial" : "settings.plan.premium", { date });
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  illustration: { height: 84, overflow: "hidden" },
  content: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
