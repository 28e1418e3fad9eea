import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useUser } from "../../hooks/useUser";
import { PendingQueueCard } from "../challenges/PendingQueueCard";
import { Screen } from "../ui";
import { AboutCard } from "./AboutCard";
import { AccountActionsCard } from "./AccountActionsCard";
import { PermissionsCard } from "./PermissionsCard";
import { PlanCard } from "./PlanCard";
import { PreferencesCard } from "./PreferencesCard";
import { ProfileCard } from "./ProfileCard";
import { StorageCard } from "./StorageCard";

export function SettingsScreen() {
  const { t } = useTranslation();
  const user = useUser();

  return (
    <Screen title={t("settings.title")} onBack={() => router.back()} testID="settings-screen">
      <ProfileCard />
      <PlanCard />
      <PreferencesCard />
      <StorageCard />
      <PendingQueueCard />
      <PermissionsCard />
      {user && <AccountActionsCard />}
      <AboutCard />
    </Screen>
  );
}
