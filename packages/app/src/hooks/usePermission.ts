import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";

import { useServices } from "../providers/ServicesContext";
import type { PermissionKind, PermissionState } from "../services/permissionService";

export interface Permission {
  /** Undefined until the system has reported the state. */
  state: PermissionState | undefined;
  isGranted: boolean;
  /** Shows the system prompt and resolves to the resulting state. */
  request: () => Promise<PermissionState>;
  /** For an "Allow" button: opens the system settings when the permission is blocked. */
  requestOrOpenSettings: () => void;
}

export function usePermission(kind: PermissionKind): Permission {
  const { permissions } = useServices();
  const queryClient = useQueryClient();
  const { data: state, refetch } = useQuery({
    queryKey: ["permission", kind],
    queryFn: () => permissions.getState(kind),
  });

  useEffect(() => permissions.subscribe(() => void refetch()), [permissions, refetch]);

  const request = useCallback(async () => {
    const nextState = await permissions.request(kind);
    // A check that started before the user answered must not overwrite the answer.
    await queryClient.cancelQueries({ queryKey: ["permission", kind] });
    queryClient.setQueryData(["permission", kind], nextState);
    return nextState;
  }, [kind, permissions, queryClient]);

  const requestOrOpenSettings = useCallback(
    () => void (state === "blocked" ? permissions.openSettings() : request()),
    [permissions, request, state],
  );

  return { state, isGranted: state === "granted", request, requestOrOpenSettings };
}
