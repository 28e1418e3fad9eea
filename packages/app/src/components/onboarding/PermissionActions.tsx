import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { usePermissionPrompt } from "../../hooks/usePermissionPrompt";
import { spacing } from "../../theme";
import { Banner, Button, type IconName } from "../ui";
import type { ExplainedPermission } from "./explainedPermissions";

const ICONS: Record<ExplainedPermission, IconName> = {
  camera: "camera",
  location: "navigate",
  backgroundLocation: "footsteps",
};

interface PermissionActionsProps {
  kind: ExplainedPermission;
  onDone: () => void;
}

export function PermissionActions({ kind, onDone }: PermissionActionsProps) {
  const { t } = useTranslation();
  const { state, request, openSettings } = usePermissionPrompt(kind);
  const prompt = useMutation({ mutationFn: request });

  return (
    <>
      {state === "blocked" ? (
        <>
          <Banner tone="info" message={t("onboarding.blocked")} style={styles.banner} />
          <Button
            icon="settings"
            label={t("common.openSettings")}
            onPress={openSettings}
            testID="onboarding-open-settings"
          />
        </>
      ) : (
        <Button
          icon={ICONS[kind]}
          label={t("onboarding.continue")}
          isLoading={prompt.isPending}
          onPress={() => prompt.mutate(undefined, { onSettled: onDone })}
          testID="onboarding-continue"
        />
      )}
      <Button
        variant="text"
        label={t("onboarding.skip")}
        onPress={onDone}
        testID="onboarding-skip"
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
