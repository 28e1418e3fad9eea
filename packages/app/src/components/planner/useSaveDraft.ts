import { MAX_ROUTE_NAME_LENGTH, type Draft, type RoutePlan } from "@toposcope/shared/route";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { useRouteLimitGate, useSaveRoute } from "../../hooks/routes/useRouteMutations";
import { useErrorSnackbar } from "../../hooks/useErrorSnackbar";
import { useServices } from "../../providers/ServicesContext";
import { dispatchDraftAction } from "../../stores/plannerStore";

/** Saving passes the free limit, asks for a name, stores the route and opens it. */
export function useSaveDraft({ editedRoute }: Draft, plan: RoutePlan | null) {
  const { haptics } = useServices();
  const showError = useErrorSnackbar();
  const passRouteLimit = useRouteLimitGate();
  const saveMutation = useSaveRoute();
  const gateMutation = useMutation({
    mutationFn: () => passRouteLimit(editedRoute?.id),
    onError: showError,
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
