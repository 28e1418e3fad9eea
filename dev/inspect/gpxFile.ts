import { readGpxFile, type Gpx } from "@toposcope/shared/gpx";
import { readFile, stat } from "node:fs/promises";

export async function readGpxFromDisk(filePath: string): Promise<Gpx> {
  const { size } = await stat(filePath);
  return readGpxFile({ sizeBytes: size, readText: () => readFile(filePath, "utf8") });
}
