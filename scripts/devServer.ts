import { execFile, type ChildProcess } from "node:child_process";
import path from "node:path";
import { setTimeout } from "node:timers/promises";
import { promisify } from "node:util";

export const SERVER_DIRECTORY = path.join(__dirname, "../server");

const HEALTH_POLL_INTERVAL_MS = 250;

/** Compiles `server/dev` and returns the path of the executable. */
export async function compileDevServer(): Promise<string> {
  const executable = path.join(SERVER_DIRECTORY, "dist/toposcope-dev");
  await promisify(execFile)("go", ["build", "-o", executable, "./dev"], { cwd: SERVER_DIRECTORY });
  return executable;
}

/** Resolves to false when `server` exits first. There is no timeout: imports can take hours. */
export async function waitUntilHealthy(apiUrl: string, server: ChildProcess): Promise<boolean> {
  while (server.exitCode === null && server.signalCode === null) {
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    if (response?.ok && server.exitCode === null) return true;
  }
  return false;
}
