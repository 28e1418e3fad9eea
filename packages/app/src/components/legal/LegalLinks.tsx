import { router } from "expo-router";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../theme";
import { Spinner, Text, Touchable, type Action } from "../ui";

/** Links to the terms and the privacy policy, after `firstAction` if there is one. */
export function LegalLinks({ firstAction }: { firstAction?: Action }) {
  const { t } = useTranslation();
  const links: Action[] = [
    ...(firstAction ? [firstAction] : []),
    { label: t("legal.terms.link"), onPress: () => router.navigate("/terms") },
    { label: t("legal.privacy.link"), onPress: () => router.navigate("/privacy") },
  ];

  return (
    <View style={styles.row}>
      {links.map(({ label, onPress, isLoading, testID }, index) => (
        <Fragment key={label}>
          {index > 0 && (
            <Text variant="label" color="caption" allowFontScaling={false} aria-hidden>
              ·
            </Text>
          )}
          <Touchable disabled={isLoading} onPress={onPress} style={styles.link} testID={testID}>
            {isLoading && <Spinner color="primary" />}
            <Text variant="label" color="primary" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center" },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
