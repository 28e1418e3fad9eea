import Constants from "expo-constants";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useServices } from "../../providers/ServicesContext";
import { ListRow, Text } from "../ui";
import { SettingsCard } from "./SettingsCard";

const PAGES = [
  { name: "attributions", icon: "earth-outline" },
  { name: "terms", icon: "document-text-outline" },
  { name: "privacy", icon: "shield-checkmark-outline" },
] as const;

export function AboutCard() {
  const { t } = useTranslation();
  const { DeveloperScreen } = useServices();

  return (
    <>
      <SettingsCard title={t("settings.about")}>
        {PAGES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`legal.${name}.title`)}
            onPress={() => router.navigate(`/${name}`)}
            testID={`settings-${name}`}
          />
        ))}
        {DeveloperScreen && (
          <ListRow
            icon="construct-outline"
            title={t("settings.developer")}
            onPress={() => router.navigate("/developer")}
            testID="settings-developer"
          />
        )}
      </SettingsCard>
      <Text variant="caption" align="center">
        {t("settings.version", { version: Constants.expoConfig?.version ?? "" })}
      </Text>
    </>
  );
}
