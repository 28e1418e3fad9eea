import { Command } from "commander";

import { readGpxFromDisk } from "../gpxFile";
import { printJson } from "../json";
import { runInSession } from "../session";

export const gpxCommand = new Command("gpx")
  .description("import a file as a route; without a server, only its own elevations count")
  .argument("<file>", "GPX 1.0 or 1.1 file")
  .action(printGpxSummary);

async function printGpxSummary(filePath: string): Promise<void> {
  const { segments } = await readGpxFromDisk(filePath);
  const { geometry, distanceM, ascentM } = await runInSession(({ terrainService }) =>
    terrainService.analyzeImport(segments),
  );
  printJson({ segmentCount: segments.length, pointCount: geometry.length, distanceM, ascentM });
}
