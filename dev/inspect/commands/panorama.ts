import { Command } from "commander";

import { parseLatitude, parseLongitude } from "../arguments";
import { printJson } from "../json";
import { API_URL, runInSession } from "../session";

export const panoramaCommand = new Command("panorama")
  .description("list every peak that is visible from a position")
  .argument("<lat>", "latitude in degrees", parseLatitude)
  .argument("<lon>", "longitude in degrees", parseLongitude)
  .action(printVisiblePeaks);

async function printVisiblePeaks(lat: number, lon: number): Promise<void> {
  const { eyeElevationM, gaps, isCatalogComplete, peaks } = await runInSession(
    ({ terrainService }) => terrainService.computePanorama({ lat, lon }),
  );

  const isTerrainLoaded = gaps.every((gap) => gap.cause !== "notLoaded");
  if (eyeElevationM === null) {
    throw new Error(
      isTerrainLoaded
        ? `The server has no terrain at ${lat}, ${lon}.`
        : `Cannot load the terrain at ${lat}, ${lon}: check that the server runs at API_URL ${API_URL}.`,
    );
  }
  if (!isTerrainLoaded || !isCatalogComplete) {
    console.error("warning: some tiles could not be loaded, so peaks may be missing.");
  }
  printJson({
    peaks: peaks.map(({ id, name, azimuthDeg, distanceM }) => ({
      id,
      name,
      azimuthDeg,
      distanceM,
    })),
  });
}
