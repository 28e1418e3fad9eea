import { readGpxFile } from "@toposcope/shared/gpx";
import type { ImportedRoute } from "@toposcope/shared/route";
import type { TerrainService } from "@toposcope/shared/terrainService";
import { readFile, stat } from "node:fs/promises";

export async function readRouteFile(
  filePath: string,
  { readRouteGpx }: TerrainService,
): Promise<ImportedRoute> {
  const { size } = await stat(filePath);
  return readGpxFile({ sizeBytes: size, readText: () => readFile(filePath, "utf8") }, readRouteGpx);
}
