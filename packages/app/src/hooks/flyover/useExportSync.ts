import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { FlyoverExport } from "../../db/user/flyoverExports";
import { syncExports } from "../../flyover/exportQueue";
import { openVideo } from "../../flyover/openVideo";
import { useAppData } from "../../providers/AppDataContext";
import { useTerrainService } from "../../providers/TerrainProvider";
import { showSnackbar } from "../../stores/snackbarStore";
import { useIsOnline } from "../useIsOnline";
import { useUser } from "../useUser";

/** The prefix of every query on the flyover_exports table. */
export const EXPORTS_QUERY_KEY = ["flyoverExports"] as const;
/** Invalidate it to send a new export. */
export const EXPORT_SYNC_QUERY_KEY = ["flyoverExportSync"] as const;

const POLL_INTERVAL_MS = 1000;
const RETRY_INTERVAL_MS = 10_000;

/** Sends and follows the user's exports on every screen. */
export function useExportSync(): void {
  const { t } = useTranslation();
  const { api, userDatabase } = useAppData();
  const { planFlyover } = useTerrainService();
  const queryClient = useQueryClient();
  const user = useUser();
  const isOnline = useIsOnline();

  function announceResult(result: FlyoverExport) {
    const isShown = queryClient
      .getQueriesData<FlyoverExport | null>({ queryKey: EXPORTS_QUERY_KEY, type: "active" })
      .some(([, shown]) => shown?.id === result.id);
    if (isShown) return;

    const isReady = result.status === "ready";
    const watch = { label: t("flyover.notice.watch"), onPress: () => openVideo(result) };
    showSnackbar({
      message: t(`flyover.notice.${isReady ? "ready" : "failed"}`, { title: result.title }),
      action: isReady ? watch : undefined,
    });
  }

  async function runSync(userId: string): Promise<number> {
    try {
      return await syncExports({
        api,
        userDatabase,
        userId,
        planFlyover,
        onFinish: announceResult,
      });
    } finally {
      await queryClient.invalidateQueries({ queryKey: EXPORTS_QUERY_KEY });
    }
  }

  useQuery({
    queryKey: [...EXPORT_SYNC_QUERY_KEY, user?.id],
    queryFn: user ? () => runSync(user.id) : skipToken,
    enabled: user !== null && isOnline,
    staleTime: 0,
    retry: false,
    refetchInterval({ state }) {
      if (state.status === "error") return RETRY_INTERVAL_MS;
      return state.data ? POLL_INTERVAL_MS : false;
    },
  });
}
