import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSyncQueue } from "../../hooks/challenges/useSyncQueue";
import { useAccessGate } from "../../hooks/useAccessGate";
import { spacing } from "../../theme";
import { Button, Card, Text } from "../ui";

export function SignInCard() {
  const { t } = useTranslation();
  const requestAccess = useAccessGate();
  const { pendingCount } = useSyncQueue();

  return (
    <Card style={styles.card} testID="challenge-signed-out">
      <View style={styles.text}>
        <Text variant="heading" role="heading">
          {t("challenges.signedOut.title")}
        </Text>
        <Text>
          {pendingCount > 0
            ? t("challenges.signedOut.waiting", { count: pendingCount })
            : t("challenges.signedOut.message")}
        </Text>
      </View>
      <Button
        label={t("account.signIn")}
        onPress={() => void requestAccess({ feature: "challenges" })}
        testID="challenge-sign-in"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  text: { gap: spacing.xs },
});
