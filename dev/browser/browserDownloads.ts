import type { DownloadService } from "@toposcope/app/src/services/downloadService";
import axios from "axios";

import { simulatedHttpAdapter } from "./simulatedNetwork";

/** Object URLs stand in for the cache directory, until the page reloads. */
const cachedUris = new Map<string, string>();

export const browserDownloads: DownloadService = {
  async downloadToCache({ url, fileName, getHeaders }) {
    if (!cachedUris.has(fileName)) {
      const { data } = await axios.get<Blob>(url, {
        adapter: simulatedHttpAdapter,
        headers: await getHeaders(),
        responseType: "blob",
      });
      cachedUris.set(fileName, URL.createObjectURL(data));
    }
    return cachedUris.get(fileName)!;
  },
};
