import { useTranslation } from "react-i18next";

import { openVideo } from "../../flyover/openVideo";
import { useFlyoverExport } from "../../hooks/flyover/useFlyoverExport";
import type { FlyoverSubject } from "../../hooks/flyover/useFlyoverSubject";
import { Banner, Button, ErrorBanner } from "../ui";
import { ExportProgress } from "./ExportProgress";

const FAILURE_KEYS = [
  ["no_terrain", "noTerrain"],
  ["ffmpeg_missing", "ffmpegMissing"],
  ["daily_limit", "dailyLimit"],
  ["premium_required", "premiumRequired"],
] as const;

function getFailureKey(failureCode: string | null) {
  return FAILURE_KEYS.find(([code]) => code === failureCode)?.[1] ?? "other";
}

export function ExportControls({
  subject,
  subtitle,
}: {
  subject: FlyoverSubject;
  subtitle: string;
}) {
  const exporter = useFlyoverExport(subject, subtitle);

  return (
    <>
      {exporter.error && <ErrorBanner error={exporter.error} />}
      <ExportAction {...exporter} />
    </>
  );
}

function ExportAction({
  current,
  isChanging,
  startExport,
  cancelExport,
}: ReturnType<typeof useFlyoverExport>) {
  const { t } = useTranslation();

  if (!current) {
    return (
      <Button
        icon="film-outline"
        label={t("flyover.export")}
        isLoading={isChanging}
        onPress={startExport}
        testID="flyover-export"
      />
    );
  }
  switch (current.status) {
    case "ready":
      return (
        <Button
          icon="play-circle"
          label={t("flyover.watch")}
          onPress={() => openVideo(current)}
          testID="flyover-watch"
        />
      );
    case "failed":
      return (
        <Banner
          tone="danger"
          message={t(`flyover.failures.${getFailureKey(current.failureCode)}`)}
          action={{ label: t("common.retry"), onPress: startExport, testID: "flyover-retry" }}
          testID="flyover-failed"
        />
      );
    default:
      return <ExportProgress state={current} onCancel={() => cancelExport(current.id)} />;
  }
}
