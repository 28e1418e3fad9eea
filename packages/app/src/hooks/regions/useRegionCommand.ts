import { useMutation, useQueryClient } from "@tanstack/react-query";

import type { RegionManager } from "../../regions/regionManager";
import { useErrorSnackbar } from "../useErrorSnackbar";
import { useRegionManager } from "./useRegions";

/** A mutation of the offline regions that reports its failure in a snackbar. */
export function useRegionCommand<Argument = void>(
  runCommand: (manager: RegionManager, argument: Argument) => Promise<void>,
) {
  const manager = useRegionManager();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (argument: Argument) => runCommand(manager, argument),
    onError: useErrorSnackbar(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ["storageUsage"] }),
  });
}
