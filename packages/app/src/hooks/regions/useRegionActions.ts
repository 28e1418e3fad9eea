import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { OfflineRegion } from "../../regions/region";
import { useAccessGate } from "../useAccessGate";
import { useRegionCommand } from "./useRegionCommand";

/** The caller renders a `ConfirmDialog` with `deleteDialogProps`. */
export function useRegionActions(region: OfflineRegion) {
  const { t } = useTranslation();
  const requestAccess = useAccessGate();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const download = useRegionCommand(async (manager) => {
    if (await requestAccess({ feature: "offlineRegion" })) await manager.startDownload(region);
  });
  const cancellation = useRegionCommand((manager) =>
    region.updatedAt ? manager.cancelUpdate(region.id) : manager.deleteRegion(region.id),
  );
  const deletion = useRegionCommand((manager) => manager.deleteRegion(region.id));

  return {
    startDownload: download.mutate,
    cancelDownload: cancellation.mutate,
    requestDeletion: () => setIsConfirmingDeletion(true),
    deleteDialogProps: {
      isOpen: isConfirmingDeletion,
      isDestructive: true,
      isPending: deletion.isPending,
      title: t("regions.deleteTitle"),
      message: t("regions.deleteMessage", { name: region.name }),
      confirmLabel: t("common.delete"),
      onConfirm: deletion.mutate,
      onCancel: () => setIsConfirmingDeletion(false),
      testID: "region-delete-dialog",
    },
  };
}
