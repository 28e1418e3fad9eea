import { GpxError, MAX_GPX_SIZE_BYTES } from "./gpx";

export interface GpxFile {
  sizeBytes: number;
  readText: () => Promise<string>;
}

/** Holds the error as a value, because a rejection loses `lineNumber` across the bridge. */
export type GpxResult<Content> =
  { content: Content } | { error: Pick<GpxError, "code" | "message" | "lineNumber"> };

export type GpxReader<Content> = (text: string) => Promise<GpxResult<Content>>;

export function createGpxReader<Content>(
  readContent: (text: string) => Content | Promise<Content>,
): GpxReader<Content> {
  return async (text) => {
    try {
      return { content: await readContent(text) };
    } catch (error) {
      if (!(error instanceof GpxError)) throw error;
      return { error: { code: error.code, message: error.message, lineNumber: error.lineNumber } };
    }
  };
}

/** Rejects with a `GpxError`. A file above `MAX_GPX_SIZE_BYTES` is refused without being read. */
export async function readGpxFile<Content>(
  { sizeBytes, readText }: GpxFile,
  reader: GpxReader<Content>,
): Promise<Content> {
  if (sizeBytes > MAX_GPX_SIZE_BYTES) {
    const limitMb = MAX_GPX_SIZE_BYTES / 1e6;
    throw new GpxError("tooLarge", `The file has ${sizeBytes} bytes; the limit is ${limitMb} MB`);
  }
  const result = await reader(await readText());
  if ("content" in result) return result.content;
  throw new GpxError(result.error.code, result.error.message, result.error.lineNumber);
}
