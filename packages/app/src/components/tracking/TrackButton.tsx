import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { shadows } from "../../theme";
import { Button } from "../ui";

export function TrackButton() {
  const { t } = useTranslation();

  return (
    <Button
      label={t("tracking.title")}
      icon="play"
      onPress={() => router.navigate("/track")}
      style={{ boxShadow: shadows.medium }}
      testID="map-track"
    />
  );
}
