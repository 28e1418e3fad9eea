import { insertRegion, listRegions } from "@toposcope/app/src/db/map/regions";
import { downloadRegion } from "@toposcope/app/src/regions/downloadRegion";
import { systemClock } from "@toposcope/app/src/services/clock";
import { estimateRegion } from "@toposcope/shared/api";
import type { Bbox } from "@toposcope/shared/geo";
import { Command, InvalidArgumentError } from "commander";
import { statfsSync } from "node:fs";

import { parseLatitude, parseLongitude } from "../arguments";
import { printJson } from "../json";
import { signInWithPremium } from "../premiumLogin";
import { runInSession } from "../session";

export const regionCommand = new Command("region")
  .description("download an offline region into a map database, or resume or update it there")
  .argument("<bbox>", "WEST,SOUTH,EAST,NORTH in degrees", parseBbox)
  .argument("<file>", "map database, which is created when absent")
  .action(printDownloadedRegion);

function parseBbox(text: string): Bbox {
  const [west, south, east, north, ...rest] = text.split(",");
  if (!west || !south || !east || !north || rest.length > 0) {
    throw new InvalidArgumentError("Expected WEST,SOUTH,EAST,NORTH, as in 9.47,47.04,9.64,47.28.");
  }
  return [parseLongitude(west), parseLatitude(south), parseLongitude(east), parseLatitude(north)];
}

function getFreeStorageBytes(filePath: string): number {
  const { bavail: freeBlockCount, bsize: blockBytes } = statfsSync(filePath);
  return freeBlockCount * blockBytes;
}

async function printDownloadedRegion(bbox: Bbox, filePath: string): Promise<void> {
  const sizes = await runInSession(async ({ appData }) => {
    const { api: client, mapDatabase } = appData;
    const estimatedBytes = (await estimateRegion({ client, query: { bbox } })).data.sizeBytes;
    const region = { id: bbox.join(), name: bbox.join(), bbox, sizeBytes: estimatedBytes };

    await signInWithPremium(appData);
    await insertRegion(mapDatabase, { ...region, isQueued: true });
    await downloadRegion({
      ...appData,
      region,
      clock: systemClock,
      computeSha256: (bytes) => crypto.subtle.digest("SHA-256", bytes),
      getFreeStorageBytes: () => getFreeStorageBytes(filePath),
      signal: new AbortController().signal,
      onStep: () => undefined,
    });
    const record = (await listRegions(mapDatabase)).find(({ id }) => id === region.id);
    return { estimatedBytes, sizeBytes: record?.sizeBytes };
  }, filePath);
  printJson(sizes);
}
