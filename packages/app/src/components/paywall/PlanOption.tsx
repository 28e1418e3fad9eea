import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useEntitlement } from "../../hooks/entitlement/useEntitlement";
import type { Plan } from "../../services/billing";
import { createStyles, radii, spacing } from "../../theme";
import { Chip, Icon, Text, Touchable } from "../ui";

export const PLAN_OPTION_HEIGHT = 66;

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, isSelected, onPress }: PlanOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ownsLifetime } = useEntitlement();
  const { id, priceText, trialDays } = plan;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
      testID={`paywall-plan-${id}`}
    >
      <Icon
        name={isSelected ? "radio-button-on" : "radio-button-off"}
        size={22}
        color={isSelected ? "primary" : "caption"}
      />
      <View style={styles.text}>
        <Text variant="row">{t(`paywall.plans.${id}.name`)}</Text>
        <Text variant="caption">
          {id === "yearly" && trialDays !== null
            ? t("paywall.trial.description", { trialDays })
            : t(`paywall.plans.${id}.description`)}
        </Text>
      </View>
      {id === "lifetime" && ownsLifetime ? (
        <Chip tone="success" icon="checkmark" label={t("paywall.owned")} />
      ) : (
        <Text variant="heading">{priceText}</Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    minHeight: PLAN_OPTION_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  text: { flex: 1 },
}));
