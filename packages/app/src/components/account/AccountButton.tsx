import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useUser } from "../../hooks/useUser";
import { sizes } from "../../theme";
import { Touchable } from "../ui";
import { Avatar } from "./Avatar";

/** The avatar that opens Settings. */
export function AccountButton() {
  const { t } = useTranslation();
  const user = useUser();

  return (
    <Touchable
      aria-label={t("account.openSettings")}
      onPress={() => router.navigate("/settings")}
      style={styles.button}
      testID="map-account"
    >
      <Avatar displayName={user?.displayName} size={32} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
