import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Activity } from "../../db/user/activities";
import { useDeleteActivity, useExportActivity } from "../../hooks/activities/useActivityActions";
import { FlyoverButton } from "../flyover/FlyoverButton";
import { Button, ButtonRow, ConfirmDialog, ErrorBanner, ListRow } from "../ui";

export function ActivityActions({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const exportGpx = useExportActivity(activity);

  return (
    <>
      {exportGpx.error && <ErrorBanner error={exportGpx.error} />}
      <ButtonRow>
        {activity.distanceM > 0 && <FlyoverButton activityId={activity.id} />}
        <Button
          label={t("gpx.export")}
          icon="share-outline"
          isLoading={exportGpx.isPending}
          onPress={exportGpx.mutate}
          testID="activity-export"
        />
      </ButtonRow>
    </>
  );
}

export function DeleteActivityRow({ activityId }: { activityId: string }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteActivity(activityId);

  return (
    <>
      <ListRow
        isDestructive
        icon="trash-outline"
        title={t("activities.detail.delete")}
        onPress={() => setIsConfirming(true)}
        testID="activity-delete"
      />
      <ConfirmDialog
        isOpen={isConfirming && !deletion.isSuccess}
        isDestructive
        title={t("activities.detail.deleteTitle")}
        message={t("activities.detail.deleteMessage")}
        confirmLabel={t("common.delete")}
        isPending={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
