import { Command } from "commander";
import { z } from "zod";

import { printJson, readJsonFile } from "../json";
import { runInSession } from "../session";

const pointsSchema = z.array(
  z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) }),
);

export const terrainCommand = new Command("terrain")
  .description("sample elevation and slope; both are null where the server has no terrain")
  .argument("<file>", "JSON file: [{lat, lon}]")
  .action(printTerrainSamples);

async function printTerrainSamples(filePath: string): Promise<void> {
  const points = await readJsonFile(filePath, pointsSchema);
  const samples = await runInSession(({ terrainService }) => terrainService.sampleTerrain(points));
  printJson(
    samples.map((sample) => ({
      elevationM: sample?.elevationM ?? null,
      slopeDeg: sample?.slopeDeg ?? null,
    })),
  );
}
