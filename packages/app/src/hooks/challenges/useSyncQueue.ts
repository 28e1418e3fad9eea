import { useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useAppData } from "../../providers/AppDataContext";
import { useErrorSnackbar } from "../useErrorSnackbar";
import { useUser } from "../useUser";

/** The signed-in user's items. Signed out, the items that the next sign-in will receive. */
export function useSyncQueue() {
  const state = useStore(useAppData().challengeSync.store);
  const userId = useUser()?.id ?? null;
  const items = state.items.filter((item) => item.userId === userId);

  return { items, pendingCount: items.filter((item) => !item.refusal).length, error: state.error };
}

export function useManualSync() {
  const { challengeSync } = useAppData();
  return useMutation({ mutationFn: () => challengeSync.syncClimbs() });
}

export function useDismissItem() {
  const { challengeSync } = useAppData();
  const showError = useErrorSnackbar();

  return useMutation({
    mutationFn: (id: string) => challengeSync.dismissItem(id),
    onError: showError,
  }).mutate;
}
