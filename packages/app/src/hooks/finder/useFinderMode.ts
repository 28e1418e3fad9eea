import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "../../providers/ServicesContext";
import { useFinderStore, type FinderMode } from "../../stores/finderStore";
import { usePermission } from "../usePermission";

export interface FinderModeControl {
  mode: FinderMode;
  hasCompass: boolean;
  isCameraAllowed: boolean;
  cameraError: Error | null;
  setCameraError: (error: Error) => void;
  /** Asks for the camera permission where it is missing. */
  showCamera: () => void;
  showPanorama: () => void;
}

/** Chooses between camera and panorama. Null until the permission and the sensors are known. */
export function useFinderMode(): FinderModeControl | null {
  const { orientation } = useServices();
  const permission = usePermission("camera");
  const preferredMode = useFinderStore((state) => state.preferredMode);
  const setPreferredMode = useFinderStore((state) => state.setPreferredMode);
  const [cameraError, setCameraError] = useState<Error | null>(null);
  const compassQuery = useQuery({
    queryKey: ["orientationAvailability"],
    queryFn: orientation.isAvailable,
    staleTime: Infinity,
  });

  if (permission.state === undefined || compassQuery.isPending) return null;

  const hasCompass = compassQuery.data === true;
  return {
    mode: hasCompass && permission.isGranted && !cameraError ? preferredMode : "panorama",
    hasCompass,
    isCameraAllowed: permission.isGranted,
    cameraError,
    setCameraError,
    showCamera() {
      setCameraError(null);
      setPreferredMode("camera");
      if (!permission.isGranted) permission.requestOrOpenSettings();
    },
    showPanorama: () => setPreferredMode("panorama"),
  };
}
