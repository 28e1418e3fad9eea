import { listSegments } from "@toposcope/shared/route";
import { Command } from "commander";

import { readRouteFile } from "../gpxFile";
import { printJson } from "../json";
import { runInSession } from "../session";

export const gpxCommand = new Command("gpx")
  .description("import a file as a route; without a server, only its own elevations count")
  .argument("<file>", "GPX 1.0 or 1.1 file")
  .action(printGpxSummary);

async function printGpxSummary(filePath: string): Promise<void> {
  const { plan } = await runInSession(({ terrainService }) =>
    readRouteFile(filePath, terrainService),
  );
  const { geometry, distanceM, ascentM } = plan;
  const segmentCount = listSegments(plan).length;
  printJson({ segmentCount, pointCount: geometry.length, distanceM, ascentM });
}
