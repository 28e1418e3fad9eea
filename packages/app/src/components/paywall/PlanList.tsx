import type { UseQueryResult } from "@tanstack/react-query";
import type { PlanId } from "@toposcope/shared/api";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "../../hooks/useIsOnline";
import type { Plan } from "../../services/billing";
import { radii, spacing } from "../../theme";
import { Card, EmptyState, Skeleton } from "../ui";
import { PLAN_OPTION_HEIGHT, PlanOption } from "./PlanOption";

const PLAN_COUNT = 3;

interface PlanListProps {
  plansQuery: UseQueryResult<Plan[]>;
  selectedPlanId?: PlanId;
  onSelect: (planId: PlanId) => void;
}

export function PlanList({ plansQuery, selectedPlanId, onSelect }: PlanListProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (plansQuery.isPending)
    return (
      <View accessible aria-busy aria-label={t("common.loading")} style={styles.list}>
        {Array.from({ length: PLAN_COUNT }, (_, index) => (
          <Skeleton key={index} height={PLAN_OPTION_HEIGHT} radius={radii.card} />
        ))}
      </View>
    );
  if (!plansQuery.data?.length)
    return (
      <Card style={styles.unavailable}>
        <EmptyState
          isCompact
          icon={isOnline ? "storefront-outline" : "cloud-offline-outline"}
          title={t("paywall.unavailable.title")}
          message={t(isOnline ? "paywall.unavailable.message" : "paywall.unavailable.offline")}
          action={{ label: t("common.retry"), onPress: () => void plansQuery.refetch() }}
          testID="paywall-unavailable"
        />
      </Card>
    );
  return (
    <View role="radiogroup" aria-label={t("paywall.plansLabel")} style={styles.list}>
      {plansQuery.data.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          isSelected={plan.id === selectedPlanId}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  unavailable: { paddingHorizontal: 0, paddingVertical: spacing.xl },
});
