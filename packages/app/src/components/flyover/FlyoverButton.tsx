import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { FlyoverSubjectId } from "../../db/user/flyoverExports";
import { Button } from "../ui";

export function FlyoverButton(subjectId: FlyoverSubjectId) {
  const { t } = useTranslation();

  return (
    <Button
      variant="secondary"
      icon="videocam-outline"
      label={t("flyover.title")}
      onPress={() => router.push({ pathname: "/flyover", params: { ...subjectId } })}
      testID="flyover-open"
    />
  );
}
