import { useMutation } from "@tanstack/react-query";
import {
  buildDatedFileName,
  GPX_MIME_TYPE,
  GpxError,
  readGpxFile,
  writeGpx,
} from "@toposcope/shared/gpx";
import {
  convertRouteToGpx,
  MIN_WAYPOINT_COUNT,
  truncateRouteName,
  type Route,
} from "@toposcope/shared/route";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useServices } from "../../providers/ServicesContext";
import { useTerrainService } from "../../providers/TerrainProvider";
import type { PickedDocument } from "../../services/fileService";
import { useErrorSnackbar } from "../useErrorSnackbar";
import { useRouteLimitGate, useSaveRoute } from "./useRouteMutations";

/** Lets the user pick a GPX file, saves it as a route and opens that route. */
export function useImportRoute() {
  const { t } = useTranslation();
  const { files } = useServices();
  const terrainService = useTerrainService();
  const passRouteLimit = useRouteLimitGate();
  const saveMutation = useSaveRoute();

  async function importDocument(document: PickedDocument): Promise<string> {
    const { name: gpxName, plan } = await readGpxFile(document, terrainService.readRouteGpx);
    if (plan.geometry.length < MIN_WAYPOINT_COUNT) {
      throw new GpxError("noPoints", `${document.name} has a single point`);
    }
    const name = gpxName ?? document.name.replace(/\.gpx$/i, "").trim();
    return saveMutation.mutateAsync({
      plan,
      name: truncateRouteName(name || t("routes.importedName")),
    });
  }

  return useMutation({
    async mutationFn() {
      // The picker comes first: iOS cannot present it while the paywall is still closing.
      const document = await files.pickDocument();
      if (document && (await passRouteLimit()))
        router.push(`/routes/${await importDocument(document)}`);
    },
  });
}

export function useExportRoute(route: Route) {
  const { files } = useServices();
  const showError = useErrorSnackbar();

  return useMutation({
    mutationFn: () =>
      files.shareText({
        fileName: buildDatedFileName(route.name, new Date(route.createdAt), "gpx"),
        mimeType: GPX_MIME_TYPE,
        text: writeGpx(convertRouteToGpx(route)),
      }),
    onError: showError,
  });
}
