import type { Bbox } from "@toposcope/shared/geo";
import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";

import { useFreeStorageBytes } from "../../hooks/regions/useFreeStorageBytes";
import { useRegionCommand } from "../../hooks/regions/useRegionCommand";
import { useRegionEstimate } from "../../hooks/regions/useRegionEstimate";
import { useAccessGate } from "../../hooks/useAccessGate";
import { useFormat } from "../../hooks/useFormat";
import { getRequiredStorageBytes, getShortfallMb } from "../../regions/regionFailure";
import { MAX_REGION_SIDE_M } from "../../regions/selection";
import { Banner, Button, ErrorBanner, FontScaleLimit, SheetPanel } from "../ui";
import { EstimateContents, EstimateHeading } from "./EstimateSummary";
import { formatRegionName } from "./regionText";

interface EstimatePanelProps {
  bbox: Bbox;
  /** Replaces the name that the area's contents suggest. */
  fixedName?: string;
  onDownloadStart: () => void;
}

export function EstimatePanel({ bbox, fixedName, onDownloadStart }: EstimatePanelProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const requestAccess = useAccessGate();
  const freeBytes = useFreeStorageBytes();
  const { estimate, isCurrent, isTooLarge, error, refetch } = useRegionEstimate(bbox);
  const name = fixedName ?? formatRegionName(estimate);
  const sizeBytes = estimate?.sizeBytes ?? 0;
  const shortfallMb = getShortfallMb(sizeBytes, freeBytes);

  const download = useRegionCommand(async (manager) => {
    if (!(await requestAccess({ feature: "offlineRegion" }))) return;
    await manager.addRegion({ id: randomUUID(), name, bbox, sizeBytes });
    onDownloadStart();
  });

  function renderBody() {
    if (isTooLarge) {
      const distance = format.distance(MAX_REGION_SIDE_M).text;
      return (
        <Banner
          tone="warning"
          title={t("regions.picker.tooLargeTitle")}
          message={t("regions.picker.tooLarge", { distance })}
          testID="regions-too-large"
        />
      );
    }
    if (error)
      return <ErrorBanner error={error} onRetry={refetch} testID="regions-estimate-error" />;
    if (shortfallMb === 0) return <EstimateContents estimate={estimate} />;
    return (
      <Banner
        tone="danger"
        title={t("regions.freeStorage", { shortfallMb })}
        message={t("regions.picker.storageShort", {
          size: format.bytes(getRequiredStorageBytes(sizeBytes)).text,
        })}
        testID="regions-storage-short"
      />
    );
  }

  const button = (
    <Button
      icon="cloud-download"
      label={
        estimate
          ? t("regions.picker.downloadSize", { size: format.bytes(sizeBytes).text })
          : t("regions.picker.download")
      }
      disabled={!isCurrent || shortfallMb > 0}
      isLoading={download.isPending}
      onPress={download.mutate}
      testID="regions-download"
    />
  );

  return (
    <FontScaleLimit>
      <SheetPanel footer={button} testID="regions-estimate">
        <EstimateHeading
          name={name}
          bbox={bbox}
          freeBytes={freeBytes}
          sizeBytes={estimate?.sizeBytes}
          isLoading={!isCurrent && !isTooLarge && !error}
        />
        {renderBody()}
      </SheetPanel>
    </FontScaleLimit>
  );
}
