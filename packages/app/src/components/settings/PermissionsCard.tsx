import { useTranslation } from "react-i18next";

import { usePermissionPrompt } from "../../hooks/usePermissionPrompt";
import {
  EXPLAINED_PERMISSIONS,
  type ExplainedPermission,
} from "../onboarding/explainedPermissions";
import { Icon, ListRow, type IconName } from "../ui";
import { SettingsCard } from "./SettingsCard";

const ICONS: Record<ExplainedPermission, IconName> = {
  camera: "camera-outline",
  location: "navigate-outline",
  backgroundLocation: "footsteps-outline",
};

export function PermissionsCard() {
  const { t } = useTranslation();

  return (
    <SettingsCard title={t("settings.permissions.title")}>
      {EXPLAINED_PERMISSIONS.map((kind) => (
        <PermissionRow key={kind} kind={kind} />
      ))}
    </SettingsCard>
  );
}

function PermissionRow({ kind }: { kind: ExplainedPermission }) {
  const { t } = useTranslation();
  const { state, request, openSettings } = usePermissionPrompt(kind);
  const rowProps = {
    icon: ICONS[kind],
    title: t(`settings.permissions.${kind}`),
    subtitle: state && t(`settings.permissions.states.${state}`),
    testID: `settings-permission-${kind}`,
  };

  if (state === "granted")
    return <ListRow {...rowProps} trailing={<Icon name="checkmark-circle" color="primary" />} />;
  return (
    <ListRow {...rowProps} onPress={state === "blocked" ? openSettings : () => void request()} />
  );
}
