import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { deleteClimb, insertClimb, listPeakClimbs, type ClimbedPeak } from "../db/user/climbs";
import { useAppData } from "../providers/AppDataContext";
import { showSnackbar } from "../stores/snackbarStore";
import { useErrorText } from "./useErrorText";

/** The prefix of every query on the climbs table. Invalidate it after a write. */
export const CLIMBS_QUERY_KEY = ["climbs"] as const;

export function usePeakClimbs(peakId: string) {
  const { userDatabase } = useAppData();
  return useQuery({
    queryKey: [...CLIMBS_QUERY_KEY, "peak", peakId],
    queryFn: () => listPeakClimbs(userDatabase, peakId),
  });
}

/** Adds and removes climbs. Each change is confirmed by a snackbar that can undo it. */
export function useClimbActions() {
  const { t } = useTranslation();
  const { userDatabase } = useAppData();
  const queryClient = useQueryClient();
  const getErrorText = useErrorText();

  const { mutate, isPending } = useMutation({
    mutationFn: (write: () => Promise<unknown>) => write(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CLIMBS_QUERY_KEY }),
    onError: (error) =>
      showSnackbar({
        message: t("peak.climbs.saveFailed", { reason: getErrorText(error).message }),
      }),
  });

  function writeWithUndo(message: string, write: () => Promise<unknown>, undo: typeof write) {
    const action = { label: t("common.undo"), onPress: () => mutate(undo) };
    mutate(write, { onSuccess: () => showSnackbar({ message, action }) });
  }

  return {
    isPending,
    addClimb: (climb: ClimbedPeak) =>
      writeWithUndo(
        t("peak.climbs.added", { name: climb.peakName }),
        () => insertClimb(userDatabase, climb),
        () => deleteClimb(userDatabase, climb.id),
      ),
    removeClimb: (climb: ClimbedPeak) =>
      writeWithUndo(
        t("peak.climbs.removed"),
        () => deleteClimb(userDatabase, climb.id),
        () => insertClimb(userDatabase, climb),
      ),
  };
}
