import {
  createFlyover,
  getFlyover,
  getFlyoverVideo,
  type ApiClient,
  type FlyoverRequest,
} from "@toposcope/shared/api";
import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 200;

/** Exports a video with the signed-in `client`, and resolves to the MP4 file's content. */
export async function renderVideo(client: ApiClient, request: FlyoverRequest): Promise<Uint8Array> {
  const path = { id: request.id };
  let { data: flyover } = await createFlyover({ client, body: request });
  while (flyover.status !== "ready") {
    if (flyover.failure) throw new Error(`Export ${request.id} failed: ${flyover.failure.message}`);
    await setTimeout(POLL_INTERVAL_MS);
    flyover = (await getFlyover({ client, path })).data;
  }
  const content: unknown = (await getFlyoverVideo({ client, path, responseType: "arraybuffer" }))
    .data;
  return new Uint8Array(content as ArrayBuffer);
}
