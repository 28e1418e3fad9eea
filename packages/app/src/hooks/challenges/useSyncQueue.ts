import { useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useAppData } from "../../providers/AppDataContext";
import { showSnackbar } from "../../stores/snackbarStore";
import { useErrorText } from "../useErrorText";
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
  const getErrorText = useErrorText();

  return useMutation({
    mutationFn: (id: string) => challengeSync.dismissItem(id),
    onError: (error) => showSnackbar({ message: getErrorText(error).message }),
  }).mutate;
}
