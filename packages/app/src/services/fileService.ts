export interface PickedDocument {
  /** The file name, with its extension. */
  name: string;
  sizeBytes: number;
  /** Decodes the content as UTF-8. */
  readText: () => Promise<string>;
}

export interface FileService {
  /** Opens the system's document picker. Resolves to null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
  /** Opens the share sheet with `text` as a file. Cancelling the sheet also resolves. */
  shareText: (file: { fileName: string; mimeType: string; text: string }) => Promise<void>;
  /** Opens the share sheet with the local file at `uri`, named `fileName`. */
  shareFile: (file: { fileName: string; mimeType: string; uri: string }) => Promise<void>;
}
