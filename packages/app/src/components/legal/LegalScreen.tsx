import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { Card, Screen, Text } from "../ui";

export function LegalScreen({ documentName }: { documentName: "terms" | "privacy" }) {
  const { t } = useTranslation();
  const { title, summary, sections } = t(`legal.${documentName}`, { returnObjects: true });

  return (
    <Screen title={title} onBack={() => router.back()} testID={`${documentName}-screen`}>
      <Card>
        <Text variant="largeBody" color="text">
          {summary}
        </Text>
      </Card>
      {sections.map(({ heading, text }) => (
        <View key={heading} style={styles.section}>
          <Text variant="heading" role="heading">
            {heading}
          </Text>
          <Text selectable>{text}</Text>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, paddingTop: spacing.xs },
});
