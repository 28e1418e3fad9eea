import { useTranslation } from "react-i18next";

import { useDismissItem, useManualSync, useSyncQueue } from "../../hooks/challenges/useSyncQueue";
import { useErrorText } from "../../hooks/useErrorText";
import { useIsOnline } from "../../hooks/useIsOnline";
import { Banner } from "../ui";

/** Explains climbs that the server refused, and why the others have not arrived. */
export function SyncNotices() {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const isOnline = useIsOnline();
  const { items, pendingCount, error } = useSyncQueue();
  const manualSync = useManualSync();
  const dismissItem = useDismissItem();

  return (
    <>
      {isOnline && pendingCount > 0 && error !== null && (
        <Banner
          tone="warning"
          icon="sync"
          title={t("challenges.sync.pending", { count: pendingCount })}
          message={getErrorText(error).title}
          action={{ label: t("common.retry"), onPress: () => manualSync.mutate() }}
          testID="challenge-sync-failure"
        />
      )}
      {items.map(
        ({ id, peakName, refusal }) =>
          refusal && (
            <Banner
              key={id}
              tone="warning"
              title={t("challenges.sync.refusedTitle", { name: peakName })}
              message={t(`challenges.refusals.${refusal}`)}
              action={{ label: t("challenges.sync.dismiss"), onPress: () => dismissItem(id) }}
              testID="challenge-refusal"
            />
          ),
      )}
    </>
  );
}
