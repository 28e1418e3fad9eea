import { File, Paths } from "expo-file-system";

import type { DownloadService } from "../downloadService";

export const nativeDownloads: DownloadService = {
  async downloadToCache({ url, fileName, getHeaders }) {
    const file = new File(Paths.cache, fileName);
    if (file.exists) return file.uri;

    // On Android an interrupted download leaves a partial file at its destination.
    const partialFile = new File(Paths.cache, `${fileName}.part`);
    await File.downloadFileAsync(url, partialFile, {
      headers: await getHeaders(),
      idempotent: true,
    });
    await partialFile.move(file);
    return file.uri;
  },
};
