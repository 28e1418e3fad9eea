import { useExportSync } from "../../hooks/flyover/useExportSync";

export function ExportMonitor() {
  useExportSync();
  return null;
}
