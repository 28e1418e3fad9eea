import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { deleteExport, findExport, insertExport } from "../../db/user/flyoverExports";
import { useAppData } from "../../providers/AppDataContext";
import { useServices } from "../../providers/ServicesContext";
import { useAccessGate } from "../useAccessGate";
import { useFormat } from "../useFormat";
import { useUser } from "../useUser";
import { EXPORT_SYNC_QUERY_KEY, EXPORTS_QUERY_KEY } from "./useExportSync";
import type { FlyoverSubject } from "./useFlyoverSubject";

/** `current` is the export of the subject as it is now: null without one, undefined while it is read. */
export function useFlyoverExport(subject: FlyoverSubject, subtitle: string) {
  const { session, userDatabase } = useAppData();
  const { clock } = useServices();
  const { unitSystem } = useFormat();
  const queryClient = useQueryClient();
  const requestAccess = useAccessGate();
  const userId = useUser()?.id;
  const { title, lineStyle, source } = subject;
  const content = { ...subject.id, revision: JSON.stringify([title, subtitle, subject.changedAt]) };

  const query = useQuery({
    queryKey: [...EXPORTS_QUERY_KEY, userId, content],
    queryFn: () => (userId ? findExport(userDatabase, { ...content, userId }, clock.now()) : null),
  });

  const change = useMutation({
    mutationFn: (applyChange: () => Promise<void>) => applyChange(),
    async onSuccess() {
      void queryClient.invalidateQueries({ queryKey: EXPORT_SYNC_QUERY_KEY });
      await queryClient.invalidateQueries({ queryKey: EXPORTS_QUERY_KEY });
    },
  });

  async function enqueueExport(): Promise<void> {
    // The gate can sign a user in.
    const user = (await requestAccess({ feature: "flyoverExport" })) && session.getUser();
    if (!user) return;
    const request = { id: randomUUID(), title, subtitle, lineStyle, unitSystem, source };
    await insertExport(userDatabase, { ...content, userId: user.id }, request);
  }

  return {
    current: query.data,
    error: change.error ?? query.error,
    isChanging: change.isPending,
    startExport: () => change.mutate(enqueueExport),
    cancelExport: (id: string) => change.mutate(() => deleteExport(userDatabase, id)),
  };
}
