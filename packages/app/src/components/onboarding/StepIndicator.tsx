import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyles, radii, spacing } from "../../theme";

export function StepIndicator({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      accessible
      aria-label={t("onboarding.step", { number: stepIndex + 1, stepCount })}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === stepIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", gap: 6, paddingVertical: spacing.xs },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.track },
  currentDot: { width: 22, backgroundColor: colors.primary },
}));
