import { isFeatureUnlimited, type LimitedFeature } from "@toposcope/shared/entitlement";
import { router, useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { showSnackbar } from "../../stores/snackbarStore";
import { useEntitlement } from "./useEntitlement";
import type { StoreOutcome } from "./usePurchase";

/** Closes the paywall once its limit is lifted, which a pending purchase can do at any time. */
export function useCloseWhenUnlocked(feature: LimitedFeature | null, outcome?: StoreOutcome): void {
  const { t } = useTranslation();
  const { tier } = useEntitlement();
  const isFocused = useIsFocused();
  const isUnlocked = feature
    ? isFeatureUnlimited(tier, feature)
    : outcome === "purchased" || outcome === "restored";

  useEffect(() => {
    if (!isUnlocked || !isFocused || tier === "free") return;
    showSnackbar({ message: t(`paywall.unlocked.${tier}`) });
    router.back();
  }, [isFocused, isUnlocked, t, tier]);
}
