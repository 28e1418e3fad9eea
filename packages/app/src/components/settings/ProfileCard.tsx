import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useUser } from "../../hooks/useUser";
import { spacing } from "../../theme";
import { Avatar } from "../account/Avatar";
import { Button, Card, IconButton, Text } from "../ui";
import { DisplayNameDialog } from "./DisplayNameDialog";

export function ProfileCard() {
  const { t } = useTranslation();
  const user = useUser();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <Card style={styles.card} testID="settings-profile">
      <View style={styles.identity}>
        <Avatar displayName={user?.displayName} size={52} />
        <View style={styles.text}>
          <Text variant="heading" maxFontSizeMultiplier={1.5}>
            {user?.displayName ?? t("settings.signedOut.title")}
          </Text>
          <Text variant="caption" numberOfLines={user ? 1 : undefined} ellipsizeMode="middle">
            {user?.email ?? t("settings.signedOut.message")}
          </Text>
        </View>
        {user && (
          <IconButton
            icon="create-outline"
            color="caption"
            accessibilityLabel={t("settings.rename")}
            onPress={() => setIsRenaming(true)}
            testID="settings-rename"
          />
        )}
      </View>
      {!user && (
        <Button
          size="small"
          label={t("account.signIn")}
          onPress={() => router.navigate("/sign-in")}
          testID="settings-sign-in"
        />
      )}
      {user && isRenaming && (
        <DisplayNameDialog initialName={user.displayName} onClose={() => setIsRenaming(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
