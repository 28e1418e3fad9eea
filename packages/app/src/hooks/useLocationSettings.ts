import { useServices } from "../providers/ServicesContext";
import { useErrorSnackbar } from "./useErrorSnackbar";

/** Returns a function that opens the system settings where location services are switched on. */
export function useLocationSettings(): () => void {
  const { location } = useServices();
  const showError = useErrorSnackbar();

  return () => void location.openSettings().catch(showError);
}
