import { readFile } from "node:fs/promises";
import { z } from "zod";

/** Reads and validates a JSON file. An error names the file and the first invalid value. */
export async function readJsonFile<Content>(
  filePath: string,
  schema: z.ZodType<Content>,
): Promise<Content> {
  try {
    // TextDecoder removes a byte-order mark.
    return schema.parse(JSON.parse(new TextDecoder().decode(await readFile(filePath))));
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${describeError(error)}`, { cause: error });
  }
}

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError({ issues: error.issues.slice(0, 1) });
  return error instanceof Error ? error.message : String(error);
}

export function printJson(value: unknown): void {
  process.stdout.write(`${JSON.stringify(value, null, 2)}\n`);
}
