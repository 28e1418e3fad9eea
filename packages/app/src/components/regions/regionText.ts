import type { RegionEstimate } from "@toposcope/shared/api";
import type { Bbox } from "@toposcope/shared/geo";
import {
  formatBytes,
  formatNumber,
  METERS_PER_MILE,
  type UnitSystem,
} from "@toposcope/shared/units";
import dayjs from "dayjs";

import { i18n } from "../../i18n";
import type { OfflineRegion } from "../../regions/region";
import { isConnectionFailure, type RegionFailure } from "../../regions/regionFailure";
import { measureBbox } from "../../regions/selection";
import { joinFacts } from "../details/detailText";

export function formatRegionName(estimate: RegionEstimate | undefined): string {
  if (estimate?.rangeName) return estimate.rangeName;
  if (estimate?.landmarkName)
    return i18n.t("regions.picker.around", { name: estimate.landmarkName });
  return i18n.t("regions.picker.unnamed");
}

/** "19 × 21 km" */
export function formatDimensions(bbox: Bbox, unitSystem: UnitSystem): string {
  const { widthM, heightM } = measureBbox(bbox);
  const [unit, unitLengthM] = unitSystem === "metric" ? ["km", 1000] : ["mi", METERS_PER_MILE];
  const lengths = [widthM / unitLengthM, heightM / unitLengthM];
  const fractionDigits = Math.min(...lengths) < 10 ? 1 : 0;
  return `${lengths.map((length) => formatNumber(length, fractionDigits)).join(" × ")} ${unit}`;
}

function formatFailure(failure: RegionFailure): string {
  if (failure.cause === "storageFull")
    return i18n.t("regions.freeStorage", { shortfallMb: failure.shortfallMb });
  if (isConnectionFailure(failure)) return i18n.t("regions.status.paused");
  if (failure.cause === "corruptPart" || failure.cause === "dataLost") {
    return i18n.t(`regions.failures.${failure.cause}`);
  }
  return i18n.t(`common.errors.${failure.cause}.title`);
}

/** "15 of 24 MB" */
function formatProgress({ progress, sizeBytes }: OfflineRegion): string {
  const size = formatBytes(sizeBytes);
  const installed = formatBytes(progress * sizeBytes);
  return i18n.t("regions.status.progress", {
    installed: installed.unit === size.unit || progress === 0 ? installed.value : installed.text,
    size: size.text,
  });
}

function formatActivity(region: OfflineRegion): string {
  const { state, progress, builtFraction, sizeBytes } = region;
  if (builtFraction !== null)
    return i18n.t("regions.status.building", { percent: Math.round(100 * builtFraction) });
  if (state === "queued")
    return joinFacts([i18n.t("regions.status.queued"), formatBytes(sizeBytes).text]);
  return progress === 1 ? i18n.t("regions.status.finishing") : formatProgress(region);
}

export function formatRegionStatus(region: OfflineRegion): string {
  const { state, failure, updatedAt } = region;
  if (failure && state === "ready")
    return joinFacts([i18n.t("regions.status.updateFailed"), formatFailure(failure)]);
  if (isConnectionFailure(failure)) return i18n.t("regions.status.paused");
  if (failure) return joinFacts([i18n.t("regions.status.failed"), formatFailure(failure)]);
  if (state !== "ready")
    return joinFacts([updatedAt && i18n.t("regions.status.updating"), formatActivity(region)]);

  return joinFacts([
    i18n.t(
      region.conditionsUpdatedAt ? "regions.status.ready" : "regions.status.readyWithoutForecast",
    ),
    formatBytes(region.sizeBytes).text,
    i18n.t("regions.status.updated", { date: dayjs(updatedAt).format("D MMM") }),
  ]);
}
