import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { getErrorCause } from "../../data/errorCause";
import { useRecorderSnapshot, useTracking } from "../../hooks/tracking/useTracking";
import { useLocationSettings } from "../../hooks/useLocationSettings";
import { usePermission } from "../../hooks/usePermission";
import { useServices } from "../../providers/ServicesContext";
import { MapStatusBanner } from "../map";
import { Banner, ErrorBanner } from "../ui";

/** A day of fixes takes about 4 MB. Other apps also write in the meantime. */
const LOW_STORAGE_BYTES = 50e6;

/** What endangers a recording. Lesser warnings show only before the start. */
export function TrackNotices({ isLocationOff }: { isLocationOff: boolean }) {
  const { t } = useTranslation();
  const { getFreeStorageBytes } = useServices();
  const { recording, error } = useRecorderSnapshot();
  const { isGranted } = usePermission("location");
  const openLocationSettings = useLocationSettings();
  const { data: isStorageLow } = useQuery({
    queryKey: ["isStorageLow"],
    queryFn: () => getFreeStorageBytes() < LOW_STORAGE_BYTES,
  });

  if (error) return <SaveErrorNotice error={error} />;
  if (!isGranted) return <PermissionNotice kind="location" />;
  if (isLocationOff) {
    return (
      <Banner
        isFloating
        tone="danger"
        message={t("tracking.notices.locationOff")}
        action={{ label: t("common.openSettings"), onPress: openLocationSettings }}
      />
    );
  }
  if (recording) return <PermissionNotice kind="backgroundLocation" />;
  return (
    <>
      <PermissionNotice kind="backgroundLocation" />
      {isStorageLow && (
        <Banner isFloating tone="warning" message={t("tracking.notices.lowStorage")} />
      )}
      <PermissionNotice kind="notifications" />
      <MapStatusBanner />
    </>
  );
}

const PERMISSION_TONES = {
  location: "danger",
  backgroundLocation: "warning",
  notifications: "info",
} as const;

function PermissionNotice({ kind }: { kind: keyof typeof PERMISSION_TONES }) {
  const { t } = useTranslation();
  const { state, isGranted, requestOrOpenSettings } = usePermission(kind);
  const isRequestedOnStart = kind === "notifications" && state === "undetermined";
  if (!state || isGranted || isRequestedOnStart) return null;

  return (
    <Banner
      isFloating
      tone={PERMISSION_TONES[kind]}
      message={t(`tracking.notices.${kind}`)}
      action={{ label: t("tracking.notices.allow"), onPress: requestOrOpenSettings }}
      testID={`track-notice-${kind}`}
    />
  );
}

function SaveErrorNotice({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const { recorder } = useTracking();

  if (getErrorCause(error) !== "storageFull") {
    return <ErrorBanner isFloating error={error} onRetry={() => recorder.savePendingFixes()} />;
  }
  return (
    <Banner
      isFloating
      tone="danger"
      title={t("tracking.notices.storageFull.title")}
      message={t("tracking.notices.storageFull.message")}
      testID="track-storage-full"
    />
  );
}
