import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";

import { useServices } from "../providers/ServicesContext";
import type { PermissionKind, PermissionState } from "../services/permissionService";
import { useErrorSnackbar } from "./useErrorSnackbar";

export interface Permission {
  /** Undefined during the first check. A failed check counts as "undetermined". */
  state: PermissionState | undefined;
  isGranted: boolean;
  /** Shows the system prompt and resolves to the resulting state. Never rejects. */
  request: () => Promise<PermissionState>;
  /** Never rejects. */
  openSettings: () => Promise<void>;
  /** For an "Allow" button: opens the system settings when the permission is blocked. */
  requestOrOpenSettings: () => void;
}

export function usePermission(kind: PermissionKind): Permission {
  const { permissions } = useServices();
  const queryClient = useQueryClient();
  const showError = useErrorSnackbar();
  const { data: state, refetch } = useQuery({
    queryKey: ["permission", kind],
    queryFn: () =>
      permissions.getState(kind).catch((error: unknown): PermissionState => {
        console.warn(`Failed to check the ${kind} permission`, error);
        return "undetermined";
      }),
  });

  useEffect(() => permissions.subscribe(() => void refetch()), [permissions, refetch]);

  const request = useCallback(async () => {
    const nextState = await permissions.request(kind).catch(showError);
    if (!nextState) return "undetermined";
    // A check that started before the user answered must not overwrite the answer.
    await queryClient.cancelQueries({ queryKey: ["permission", kind] });
    queryClient.setQueryData(["permission", kind], nextState);
    return nextState;
  }, [kind, permissions, queryClient, showError]);

  const openSettings = useCallback(async () => {
    try {
      await permissions.openSettings();
    } catch (error) {
      showError(error);
    }
  }, [permissions, showError]);

  const requestOrOpenSettings = useCallback(
    () => void (state === "blocked" ? openSettings() : request()),
    [openSettings, request, state],
  );

  return { state, isGranted: state === "granted", request, openSettings, requestOrOpenSettings };
}
