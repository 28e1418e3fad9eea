import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileService } from "../fileService";

// Shared files stay in the cache directory: the receiving app can read one after the sheet closes.
export const nativeFiles: FileService = {
  async pickDocument() {
    // No type filter: document providers report GPX under several MIME types, or under none.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
  },

  async shareText({ fileName, mimeType, text }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async shareFile({ fileName, mimeType, uri }) {
    const file = new File(Paths.cache, fileName);
    await new File(uri).copy(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType });
  },
};
