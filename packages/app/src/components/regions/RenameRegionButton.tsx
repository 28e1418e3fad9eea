import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useRegionCommand } from "../../hooks/regions/useRegionCommand";
import { MAX_REGION_NAME_LENGTH, type OfflineRegion } from "../../regions/region";
import { IconButton, RenameDialog } from "../ui";

export function RenameRegionButton({ region }: { region: OfflineRegion }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const renaming = useRegionCommand((manager, name: string) =>
    manager.renameRegion(region.id, name),
  );
  const closeDialog = () => setIsOpen(false);

  return (
    <>
      <IconButton
        icon="pencil-outline"
        color="caption"
        accessibilityLabel={t("common.rename")}
        onPress={() => setIsOpen(true)}
        testID="region-rename"
      />
      <RenameDialog
        isOpen={isOpen}
        title={t("regions.renameTitle")}
        initialName={region.name}
        maxLength={MAX_REGION_NAME_LENGTH}
        isPending={renaming.isPending}
        onSave={(name) => renaming.mutate(name, { onSuccess: closeDialog })}
        onCancel={closeDialog}
      />
    </>
  );
}
