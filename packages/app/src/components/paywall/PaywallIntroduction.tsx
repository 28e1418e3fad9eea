import { isFeatureUnlimited, type LimitedFeature } from "@toposcope/shared/entitlement";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useLimitTexts } from "../../hooks/entitlement/useLimitTexts";
import { useIsNarrowScreen } from "../../hooks/useIsNarrowScreen";
import { spacing } from "../../theme";
import { Icon, Text } from "../ui";

const BENEFITS = ["distantMap", "offlineRegion", "saveRoute"] as const;

interface PaywallIntroductionProps {
  feature: LimitedFeature | null;
  /** The tier of the selected plan. Benefits that it lacks are struck out. */
  tier: "premium" | "lifetime";
}

export function PaywallIntroduction({ feature, tier }: PaywallIntroductionProps) {
  const { t } = useTranslation();
  const limitTexts = useLimitTexts();
  const isNarrowScreen = useIsNarrowScreen();
  const reason = feature ?? "general";

  return (
    <View style={styles.introduction}>
      <View style={styles.heading}>
        <Text variant={isNarrowScreen ? "smallTitle" : "title"} role="heading">
          {t(`paywall.reasons.${reason}.title`)}
        </Text>
        <Text color="caption">{t(`paywall.reasons.${reason}.message`, limitTexts)}</Text>
      </View>
      {BENEFITS.map((benefit) => (
        <Benefit
          key={benefit}
          text={t(`paywall.benefits.${benefit}`)}
          isIncluded={isFeatureUnlimited(tier, benefit)}
        />
      ))}
    </View>
  );
}

function Benefit({ text, isIncluded }: { text: string; isIncluded: boolean }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      aria-label={isIncluded ? text : t("paywall.notIncluded", { benefit: text })}
      style={styles.benefit}
    >
      <Icon
        name={isIncluded ? "checkmark-circle" : "close-circle-outline"}
        color={isIncluded ? "primary" : "caption"}
      />
      <Text
        variant="subtitle"
        color={isIncluded ? "text" : "caption"}
        style={[styles.benefitText, !isIncluded && styles.excluded]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingBottom: spacing.sm },
  heading: { gap: spacing.xs, paddingBottom: spacing.xs },
  benefit: { flexDirection: "row", gap: spacing.sm },
  benefitText: { flex: 1 },
  excluded: { textDecorationLine: "line-through" },
});
