import { useMutation, useQueryClient } from "@tanstack/react-query";

import type { RegionManager } from "../../regions/regionManager";
import { showSnackbar } from "../../stores/snackbarStore";
import { useErrorText } from "../useErrorText";
import { useRegionManager } from "./useRegions";

/** A mutation of the offline regions that reports its failure in a snackbar. */
export function useRegionCommand<Argument = void>(
  runCommand: (manager: RegionManager, argument: Argument) => Promise<void>,
) {
  const manager = useRegionManager();
  const queryClient = useQueryClient();
  const getErrorText = useErrorText();

  return useMutation({
    mutationFn: (argument: Argument) => runCommand(manager, argument),
    onError: (error) => showSnackbar({ message: getErrorText(error).message }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ["storageUsage"] }),
  });
}
