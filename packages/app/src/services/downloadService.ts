export interface DownloadRequest {
  url: string;
  /** Identifies the content: a file of this name that is still cached is not downloaded again. */
  fileName: string;
  getHeaders: () => Promise<Record<string, string>>;
}

export interface DownloadService {
  /** Resolves to the URI of a complete local file, which the system can later evict. */
  downloadToCache: (request: DownloadRequest) => Promise<string>;
}
