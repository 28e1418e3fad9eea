import type { PermissionKind } from "../services/permissionService";
import { usePermission } from "./usePermission";

/** Like `usePermission`, but background location first obtains the location permission that it needs. */
export function usePermissionPrompt(kind: PermissionKind) {
  const permission = usePermission(kind);
  const location = usePermission("location");
  const lacksLocation = kind === "backgroundLocation" && !location.isGranted;

  async function request(): Promise<void> {
    if (lacksLocation && (await location.request()) !== "granted") return;
    await permission.request();
  }

  return {
    state: lacksLocation ? location.state : permission.state,
    request,
    openSettings: () => void permission.openSettings(),
  };
}
