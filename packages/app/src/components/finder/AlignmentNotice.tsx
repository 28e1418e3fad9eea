import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { AlignmentControl } from "../../hooks/finder/useAlignment";
import { spacing } from "../../theme";
import { Banner, Chip } from "../ui";

export function AlignmentNotice({
  outcome,
}: {
  outcome: NonNullable<AlignmentControl["outcome"]>;
}) {
  const { t } = useTranslation();

  if (outcome === "aligned") {
    return (
      <View role="alert" style={styles.success} testID="finder-aligned">
        <Chip tone="primary" icon="checkmark-circle" label={t("finder.align.aligned")} />
      </View>
    );
  }
  return (
    <Banner
      isFloating
      tone="warning"
      icon="move"
      title={t("finder.align.declined")}
      message={t(`finder.align.reasons.${outcome}`)}
      style={styles.banner}
      testID="finder-not-aligned"
    />
  );
}

const styles = StyleSheet.create({
  success: { alignSelf: "center" },
  banner: { marginHorizontal: spacing.lg },
});
