import type { AxiosError, AxiosInstance, AxiosResponse } from "axios";

import type { Database } from "../db/database";
import {
  deleteUnpinnedResponse,
  evictResponses,
  findResponse,
  markResponseFresh,
  markResponseUsed,
  saveResponse,
  type StoredResponse,
} from "../db/map/responses";
import type { Clock } from "../services/clock";
import type { Unsubscribe } from "../services/unsubscribe";
import { CircuitBreaker } from "./circuitBreaker";
import { isResponseStale } from "./freshness";

/** A read records its time only this often, so that panning the map causes no writes. */
const LAST_USE_RESOLUTION_MS = 10 * 60_000;
/** Eviction scans an index, so it runs once per this fraction of the size limit written. */
const EVICTION_INTERVAL_RATIO = 0.05;

export interface Revalidation {
  path: string;
  /** False when the server confirmed the stored body, so that only its age changed. */
  hasChanged: boolean;
}

interface ResponseCacheOptions {
  database: Database;
  http: AxiosInstance;
  clock: Clock;
  /** Limit of the unpinned responses' total size. */
  maxSizeBytes: number;
}

/** The read path of all public server data: map.db first, then the network. */
export class ResponseCache {
  /** Guards the requests that a read waits for. */
  readonly circuitBreaker: CircuitBreaker;
  private readonly pendingReads = new Map<string, Promise<StoredResponse>>();
  /** Downloaded responses whose write is still queued. */
  private readonly unsavedResponses = new Map<string, StoredResponse>();
  private readonly revalidatingPaths = new Set<string>();
  private readonly backgroundTasks = new Set<Promise<void>>();
  private readonly listeners = new Set<(revalidation: Revalidation) => void>();
  /** Starts at infinity so that the first write after a launch evicts. */
  private bytesSinceEviction = Infinity;

  constructor(private readonly options: ResponseCacheOptions) {
    this.circuitBreaker = new CircuitBreaker(options.http);
  }

  /** Rejects only when `path` is not stored and the request for it fails. */
  read(path: string): Promise<StoredResponse> {
    let pendingRead = this.pendingReads.get(path);
    if (!pendingRead) {
      pendingRead = this.loadResponse(path).finally(() => this.pendingReads.delete(path));
      this.pendingReads.set(path, pendingRead);
    }
    return pendingRead;
  }

  /** Calls `listener` after a background revalidation has updated a stored response. */
  subscribe(listener: (revalidation: Revalidation) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Resolves when the writes and revalidations that earlier reads started have ended. */
  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.backgroundTasks);
  }

  private async loadResponse(path: string): Promise<StoredResponse> {
    const unsaved = this.unsavedResponses.get(path);
    if (unsaved) return unsaved;

    const { database, clock } = this.options;
    const stored = await findResponse(database, path);
    if (!stored) return this.downloadResponse(path);

    const nowMs = clock.now().getTime();
    if (nowMs - stored.lastUsedAtMs > LAST_USE_RESOLUTION_MS) {
      this.runInBackground(path, markResponseUsed(database, path, nowMs));
    }
    if (isResponseStale(stored, nowMs) && !this.revalidatingPaths.has(path)) {
      this.revalidatingPaths.add(path);
      const task = this.revalidateResponse(stored).finally(() =>
        this.revalidatingPaths.delete(path),
      );
      this.runInBackground(path, task);
    }
    return stored;
  }

  private async downloadResponse(path: string): Promise<StoredResponse> {
    const reply = await this.circuitBreaker.runRequest(() =>
      this.options.http.get<ArrayBuffer>(path, { responseType: "arraybuffer" }),
    );
    const response = this.toStoredResponse(path, reply);

    this.unsavedResponses.set(path, response);
    const task = this.storeResponse(response).finally(() => this.unsavedResponses.delete(path));
    this.runInBackground(path, task);
    return response;
  }

  /** Any failure leaves the stored response in place, to be revalidated on its next read. */
  private async revalidateResponse({ path, etag, body }: StoredResponse): Promise<void> {
    const { database, http, clock } = this.options;
    const reply = await http
      .get<ArrayBuffer>(path, { responseType: "arraybuffer", headers: { "If-None-Match": etag } })
      .catch((error: AxiosError<ArrayBuffer>) => error.response);

    if (reply?.status === 304) {
      await markResponseFresh(database, path, clock.now().getTime());
      this.notifyListeners({ path, hasChanged: false });
    } else if (reply?.status === 200 || reply?.status === 204) {
      const response = this.toStoredResponse(path, reply);
      await this.storeResponse(response);
      this.notifyListeners({ path, hasChanged: !areBodiesEqual(body, response.body) });
    } else if (reply?.status === 404 && (await deleteUnpinnedResponse(database, path))) {
      this.notifyListeners({ path, hasChanged: true });
    }
  }

  private async storeResponse(response: StoredResponse): Promise<void> {
    const { database, maxSizeBytes } = this.options;
    const sizeBytes = await saveResponse(database, response);
    this.bytesSinceEviction += sizeBytes;
    if (this.bytesSinceEviction < maxSizeBytes * EVICTION_INTERVAL_RATIO) return;

    this.bytesSinceEviction = 0;
    await evictResponses(database, maxSizeBytes);
  }

  private toStoredResponse(path: string, reply: AxiosResponse<ArrayBuffer>): StoredResponse {
    const etag: unknown = reply.headers.etag;
    return {
      path,
      body: reply.status === 204 ? null : new Uint8Array(reply.data),
      etag: typeof etag === "string" ? etag : null,
      fetchedAtMs: this.options.clock.now().getTime(),
    };
  }

  private notifyListeners(revalidation: Revalidation): void {
    for (const listener of this.listeners) listener(revalidation);
  }

  /** A failed write, as on a full disk, is logged and never fails a read. */
  private runInBackground(path: string, task: Promise<void>): void {
    const trackedTask = task
      .catch((error: unknown) => console.warn(`Failed to update ${path} in map.db`, error))
      .finally(() => this.backgroundTasks.delete(trackedTask));
    this.backgroundTasks.add(trackedTask);
  }
}

function areBodiesEqual(first: Uint8Array | null, second: Uint8Array | null): boolean {
  if (!first || !second) return first === second;
  return first.length === second.length && first.every((byte, index) => byte === second[index]);
}
