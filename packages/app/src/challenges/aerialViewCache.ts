import type { AerialView, Summit } from "@toposcope/shared/panorama";
import type { TerrainService } from "@toposcope/shared/terrainService";

import type { Database } from "../db/database";
import { findResponse, saveResponse } from "../db/map/responses";
import type { Clock } from "../services/clock";

interface AerialViewSources extends Pick<TerrainService, "renderAerialView"> {
  clock: Clock;
  mapDatabase: Database;
}

/** Renders a view once, and keeps it among the evictable entries of map.db. */
export async function readAerialView(
  { clock, mapDatabase, renderAerialView }: AerialViewSources,
  summits: Summit[],
): Promise<AerialView | null> {
  // Without a leading slash the key cannot collide with an API path.
  const path = `aerial-view/${summits.map(({ id }) => id).join()}`;
  const stored = await findResponse(mapDatabase, path);
  if (stored?.body) return JSON.parse(new TextDecoder().decode(stored.body)) as AerialView;

  const view = await renderAerialView(summits);
  if (!view) return null;

  const body = new TextEncoder().encode(JSON.stringify(view));
  const entry = { path, body, etag: null, fetchedAtMs: clock.now().getTime() };
  await saveResponse(mapDatabase, entry).catch((error: unknown) =>
    console.warn(`Failed to store ${path} in map.db`, error),
  );
  return view;
}
