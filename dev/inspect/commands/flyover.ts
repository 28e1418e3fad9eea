import type { FlyoverRequest } from "@toposcope/shared/api";
import { MAX_ROUTE_NAME_LENGTH } from "@toposcope/shared/route";
import type { TerrainService } from "@toposcope/shared/terrainService";
import { formatDistance } from "@toposcope/shared/units";
import { Command } from "commander";
import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { parse } from "node:path";

import { readRouteFile } from "../gpxFile";
import { printJson } from "../json";
import { signInWithPremium } from "../premiumLogin";
import { renderVideo } from "../renderVideo";
import { runInSession } from "../session";

export const flyoverCommand = new Command("flyover")
  .description("export the flyover video of a route through the server")
  .argument("<gpx-file>", "GPX 1.0 or 1.1 file")
  .argument("<mp4-file>", "output file")
  .action(exportFlyover);

async function exportFlyover(gpxPath: string, videoPath: string): Promise<void> {
  const durationS = await runInSession(async ({ appData, terrainService }) => {
    const request = await buildRequest(gpxPath, terrainService);
    await signInWithPremium(appData);
    await writeFile(videoPath, await renderVideo(appData.api, request));
    return request.path.durationS;
  });
  printJson({ durationS });
}

async function buildRequest(
  gpxPath: string,
  terrainService: TerrainService,
): Promise<FlyoverRequest> {
  const { name, plan } = await readRouteFile(gpxPath, terrainService);
  const { samples, distanceM, ascentM } = plan;
  return {
    id: randomUUID(),
    title: [...(name || parse(gpxPath).name)].slice(0, MAX_ROUTE_NAME_LENGTH).join(""),
    subtitle: `Route · ${formatDistance(distanceM, "metric").text}`,
    lineStyle: "route",
    unitSystem: "metric",
    path: await terrainService.planFlyover({ samples, ascentM, requiresCompleteTerrain: true }),
  };
}
