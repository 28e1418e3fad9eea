import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useLimitTexts } from "../../hooks/entitlement/useLimitTexts";
import { useAccessGate } from "../../hooks/useAccessGate";
import { Chip, type ChipTone } from "../ui";

export function Unlock3dChip() {
  const { t } = useTranslation();
  const { radius } = useLimitTexts();
  const requestAccess = useAccessGate();

  return (
    <Chip
      tone="floating"
      icon="lock-closed"
      label={t("paywall.locks.map", { radius })}
      onPress={() => void requestAccess({ feature: "distantMap" })}
      style={styles.leading}
      testID="map-unlock-3d"
    />
  );
}

interface UnlockPeaksChipProps {
  lockedPeakCount: number;
  tone: ChipTone;
}

export function UnlockPeaksChip({ lockedPeakCount, tone }: UnlockPeaksChipProps) {
  const { t } = useTranslation();
  const { radius } = useLimitTexts();
  const requestAccess = useAccessGate();

  return (
    <Chip
      tone={tone}
      icon="lock-closed"
      label={t("paywall.locks.peaks", { count: lockedPeakCount, radius })}
      onPress={() => void requestAccess({ feature: "distantPeaks" })}
      style={styles.centered}
      testID="finder-unlock-peaks"
    />
  );
}

const styles = StyleSheet.create({
  leading: { alignSelf: "flex-start" },
  centered: { alignSelf: "center" },
});
