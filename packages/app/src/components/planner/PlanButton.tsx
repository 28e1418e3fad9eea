import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "../ui";

/** Opens the planner with the unsaved draft, if there is one. */
export function PlanButton() {
  const { t } = useTranslation();

  return (
    <Button
      variant="floating"
      icon="git-branch-outline"
      label={t("planner.plan")}
      onPress={() => router.push("/planner")}
      testID="map-plan"
    />
  );
}
