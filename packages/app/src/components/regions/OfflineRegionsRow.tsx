import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useRegions } from "../../hooks/regions/useRegions";
import { ListRow } from "../ui";

/** Opens the Offline Regions screen. */
export function OfflineRegionsRow({ onOpen }: { onOpen?: () => void }) {
  const { t } = useTranslation();
  const count = useRegions()?.length ?? 0;

  return (
    <ListRow
      icon="cloud-download-outline"
      title={t("regions.title")}
      subtitle={count > 0 ? t("regions.count", { count }) : t("regions.invitation")}
      onPress={() => {
        onOpen?.();
        router.navigate("/regions");
      }}
      testID="open-regions"
    />
  );
}
