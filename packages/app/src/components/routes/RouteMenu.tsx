import { MAX_ROUTE_NAME_LENGTH, type Route } from "@toposcope/shared/route";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useExportRoute } from "../../hooks/routes/useRouteFiles";
import { useDeleteRoute, useRenameRoute } from "../../hooks/routes/useRouteMutations";
import { openPlanner } from "../../stores/plannerStore";
import { DownloadRouteRow } from "../regions/DownloadRouteRow";
import { ConfirmDialog, ListRow, MapButton, RenameDialog, Sheet } from "../ui";

/** The options button of a saved route, with its sheet and dialogs. */
export function RouteMenu({ route }: { route: Route }) {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<"menu" | "rename" | "delete" | null>(null);
  const renameMutation = useRenameRoute(route);
  const deleteMutation = useDeleteRoute(route, router.back);
  const exportMutation = useExportRoute(route);
  const { id, name, waypoints, profile } = route;

  function closeOverlay() {
    setOverlay(null);
    renameMutation.reset();
    deleteMutation.reset();
  }

  function closeAndRun(action: () => void) {
    closeOverlay();
    action();
  }

  return (
    <>
      <MapButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t("routes.options")}
        onPress={() => setOverlay("menu")}
        testID="route-menu"
      />
      <Sheet
        hasBackdrop
        isOpen={overlay === "menu"}
        onClose={() => setOverlay((current) => (current === "menu" ? null : current))}
      >
        <View>
          <DownloadRouteRow route={route} />
          {profile && (
            <ListRow
              icon="git-branch-outline"
              title={t("routes.edit")}
              onPress={() =>
                closeAndRun(() => openPlanner({ waypoints, profile, editedRoute: { id, name } }))
              }
              testID="route-edit"
            />
          )}
          <ListRow
            icon="pencil-outline"
            title={t("common.rename")}
            onPress={() => setOverlay("rename")}
            testID="route-rename"
          />
          <ListRow
            icon="share-outline"
            title={t("gpx.export")}
            onPress={() => closeAndRun(exportMutation.mutate)}
            testID="route-export"
          />
          <ListRow
            isDestructive
            icon="trash-outline"
            title={t("common.delete")}
            onPress={() => setOverlay("delete")}
            testID="route-delete"
          />
        </View>
      </Sheet>
      <RenameDialog
        isOpen={overlay === "rename"}
        title={t("routes.renameTitle")}
        initialName={name}
        maxLength={MAX_ROUTE_NAME_LENGTH}
        isPending={renameMutation.isPending}
        error={renameMutation.error}
        onSave={(newName) => renameMutation.mutate(newName, { onSuccess: closeOverlay })}
        onCancel={closeOverlay}
      />
      <ConfirmDialog
        isDestructive
        isOpen={overlay === "delete"}
        title={t("routes.deleteTitle")}
        message={t("routes.deleteMessage", { name })}
        confirmLabel={t("common.delete")}
        isPending={deleteMutation.isPending}
        error={deleteMutation.error}
        onConfirm={deleteMutation.mutate}
        onCancel={closeOverlay}
      />
    </>
  );
}
