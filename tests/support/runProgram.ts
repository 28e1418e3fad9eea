import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

export const REPOSITORY_DIRECTORY = path.join(__dirname, "../..");

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** Runs a program in the repository root and returns its standard output. */
export async function runProgram(
  program: string,
  args: string[],
  variables: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(program, args, {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...variables },
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

/** Runs `npm run inspect` and returns the parsed output. */
export async function runInspect<Output>(args: string[], apiUrl?: string): Promise<Output> {
  const variables: Record<string, string> = apiUrl ? { API_URL: apiUrl } : {};
  const output = await runProgram("npm", ["run", "-s", "inspect", "--", ...args], variables);
  return JSON.parse(output) as Output;
}
