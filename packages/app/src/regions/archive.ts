import { strFromU8, unzipSync } from "fflate";

import type { PartContent } from "../db/map/regionParts";

interface ArchiveIndex {
  responses: { path: string; etag?: string }[];
  isComplete: boolean;
}

/** Decodes a ZIP file of API responses. docs/offline.md describes the format. */
export function decodeArchive(archive: Uint8Array, fetchedAt: Date): PartContent {
  const entries = unzipSync(archive);

  function getEntry(name: string): Uint8Array {
    const entry = entries[name];
    if (!entry) throw new Error(`Archive has no entry "${name}"`);
    return entry;
  }

  const index = JSON.parse(strFromU8(getEntry("index.json"))) as ArchiveIndex;
  const responses = index.responses.map(({ path, etag = null }) => {
    const body = getEntry(path.slice(1));
    return { path, etag, body: body.length > 0 ? body : null, fetchedAtMs: fetchedAt.getTime() };
  });
  return { responses, isComplete: index.isComplete };
}
