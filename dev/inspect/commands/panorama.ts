import { Command } from "commander";

import { parseLatitude, parseLongitude } from "../arguments";
import { printJson } from "../json";
import { requirePanorama } from "../requirePanorama";
import { runInSession } from "../session";

export const panoramaCommand = new Command("panorama")
  .description("list every peak that is visible from a position")
  .argument("<lat>", "latitude in degrees", parseLatitude)
  .argument("<lon>", "longitude in degrees", parseLongitude)
  .action(printVisiblePeaks);

async function printVisiblePeaks(lat: number, lon: number): Promise<void> {
  const { peaks } = await runInSession(({ terrainService }) =>
    requirePanorama(terrainService, { lat, lon }),
  );
  printJson({
    peaks: peaks.map(({ id, name, azimuthDeg, distanceM }) => ({
      id,
      name,
      azimuthDeg,
      distanceM,
    })),
  });
}
