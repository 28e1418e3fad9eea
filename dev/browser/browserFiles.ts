import type { FileService, PickedDocument } from "@toposcope/app/src/services/fileService";

/** A file input stands in for the document picker, and a download for the share sheet. */
export const browserFiles: FileService = {
  pickDocument,
  shareText: ({ fileName, mimeType, text }) =>
    downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName),
  shareFile: ({ fileName, uri }) => downloadFile(uri, fileName),
};

function pickDocument(): Promise<PickedDocument | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    input.addEventListener("cancel", () => resolve(null));
    input.addEventListener("change", () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

function downloadFile(url: string, fileName: string): Promise<void> {
  Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
  return Promise.resolve();
}
