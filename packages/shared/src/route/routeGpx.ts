import { readGpx } from "../gpx";
import { analyzeImport, type TerrainSampler } from "./analyzePath";
import type { RoutePlan } from "./route";

export interface ImportedRoute {
  name: string | null;
  plan: RoutePlan;
}

/** Rejects with a `GpxError`. */
export async function readRouteGpx(
  text: string,
  sampleTerrain: TerrainSampler,
): Promise<ImportedRoute> {
  const { name, segments } = readGpx(text);
  return { name, plan: await analyzeImport(segments, sampleTerrain) };
}
