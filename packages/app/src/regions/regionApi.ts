import {
  getRegionConditions,
  getRegionPack,
  getRegionPart,
  type ApiClient,
  type RegionPart,
} from "@toposcope/shared/api";
import type { Bbox } from "@toposcope/shared/geo";
import type { TileAddress } from "@toposcope/shared/tiles";

import { RegionError } from "./regionFailure";
import { retryRequest } from "./retryRequest";

const POLL_INTERVAL_MS = 500;
const BUILD_STALL_TIMEOUT_MS = 120_000;
const MAX_PART_ATTEMPT_COUNT = 3;
/** The timeout covers the whole body, over a slow mobile connection. */
const ARCHIVE_OPTIONS = { responseType: "arraybuffer", timeout: 120_000 } as const;

export type ComputeSha256 = (bytes: Uint8Array<ArrayBuffer>) => Promise<ArrayBuffer>;

export interface RequestOptions {
  client: ApiClient;
  signal?: AbortSignal;
}

/** Repeats the request until the server has built every part. */
export async function waitForManifest(
  request: RequestOptions,
  bbox: Bbox,
  onProgress: (builtFraction: number) => void,
): Promise<RegionPart[]> {
  let builtPartCount = 0;
  let stalledMs = 0;

  while (stalledMs < BUILD_STALL_TIMEOUT_MS) {
    const { data } = await retryRequest(
      () => getRegionPack({ ...request, query: { bbox } }),
      request.signal,
    );
    if ("parts" in data) return data.parts;

    stalledMs = data.builtPartCount === builtPartCount ? stalledMs + POLL_INTERVAL_MS : 0;
    builtPartCount = data.builtPartCount;
    onProgress(builtPartCount / data.partCount);
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new RegionError({ cause: "server" }, `The server built no part for ${stalledMs} ms`);
}

/** Resolves to an archive whose checksum matches the manifest. */
export async function fetchPartArchive(
  request: RequestOptions,
  { key, sha256 }: RegionPart,
  computeSha256: ComputeSha256,
): Promise<Uint8Array> {
  for (let attempt = 0; attempt < MAX_PART_ATTEMPT_COUNT; attempt++) {
    const archive = readBody(
      await retryRequest(
        () => getRegionPart({ ...request, ...ARCHIVE_OPTIONS, path: { sha256 } }),
        request.signal,
      ),
    );
    if (formatHex(await computeSha256(archive)) === sha256) return archive;
  }
  throw new RegionError({ cause: "corruptPart" }, `Part ${key} does not have SHA-256 ${sha256}`);
}

export async function fetchConditionsArchive(request: RequestOptions, { x, y }: TileAddress) {
  return readBody(
    await retryRequest(
      () => getRegionConditions({ ...request, ...ARCHIVE_OPTIONS, path: { x, y } }),
      request.signal,
    ),
  );
}

/** The generated SDK declares every binary body as a Blob, whatever the `responseType`. */
function readBody(response: { data: unknown }): Uint8Array<ArrayBuffer> {
  return new Uint8Array(response.data as ArrayBuffer);
}

function formatHex(digest: ArrayBuffer): string {
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, "0")).join("");
}
