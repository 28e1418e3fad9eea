import { MAX_ROUTE_NAME_LENGTH, type Draft, type RoutePlan } from "@toposcope/shared/route";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { useRouteLimitGate, useSaveRoute } from "../../hooks/routes/useRouteMutations";
import { useErrorText } from "../../hooks/useErrorText";
import { useServices } from "../../providers/ServicesContext";
import { dispatchDraftAction } from "../../stores/plannerStore";
import { showSnackbar } from "../../stores/snackbarStore";

/** Saving passes the free limit, asks for a name, stores the route and opens it. */
export function useSaveDraft({ editedRoute }: Draft, plan: RoutePlan | null) {
  const { haptics } = useServices();
  const getErrorText = useErrorText();
  const passRouteLimit = useRouteLimitGate();
  const saveMutation = useSaveRoute();
  const gateMutation = useMutation({
    mutationFn: () => passRouteLimit(editedRoute?.id),
    onError: (error) => showSnackbar({ message: getErrorText(error).message }),
  });

  function closeDialog() {
    gateMutation.reset();
    saveMutation.reset();
  }

  function openSavedRoute(routeId: string) {
    haptics.playEffect("success");
    closeDialog();
    router.dismissTo(`/routes/${routeId}`);
    dispatchDraftAction({ type: "reset" });
  }

  return {
    startSaving: () => gateMutation.mutate(),
    nameDialogProps: {
      isOpen: gateMutation.data === true,
      maxLength: MAX_ROUTE_NAME_LENGTH,
      isPending: saveMutation.isPending,
      error: saveMutation.error,
      onCancel: closeDialog,
      onSave(name: string) {
        if (plan)
          saveMutation.mutate({ id: editedRoute?.id, name, plan }, { onSuccess: openSavedRoute });
      },
    },
  };
}
