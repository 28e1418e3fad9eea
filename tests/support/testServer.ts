import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, openSync, readFileSync, rmSync } from "node:fs";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

import { compileDevServer, waitUntilHealthy } from "../../scripts/devServer";
import { runProgram } from "./runProgram";

export interface TestServer {
  apiUrl: string;
  databaseUrl: string;
  /** The file that receives the server's output, which includes the sign-in codes. */
  logPath: string;
  processId: number;
  stop: () => Promise<void>;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), "close");
  return port;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? "postgres://localhost:5432");
  url.pathname = databaseName;
  return url.href;
}

/** Serves `regionDirectory`, or the sample island, from a disposable database. */
export async function startTestServer(regionDirectory = ""): Promise<TestServer> {
  const executable = await compileDevServer();
  const databaseName = `toposcope_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const dataDirectory = mkdtempSync(path.join(tmpdir(), "toposcope-"));
  const logPath = path.join(dataDirectory, "server.log");
  const logFile = openSync(logPath, "a");
  const port = String(await findFreePort());
  const apiUrl = `http://127.0.0.1:${port}`;

  const server = spawn(executable, {
    stdio: ["ignore", logFile, logFile],
    env: {
      ...process.env,
      HOST: "127.0.0.1",
      PORT: port,
      DATABASE_URL: databaseUrl,
      DEV_DATA_DIRECTORY: dataDirectory,
      REGION_DIRECTORY: regionDirectory,
    },
  });

  async function stop(): Promise<void> {
    if (server.kill()) await once(server, "exit");
    const maintenanceDatabase = `--maintenance-db=${getDatabaseUrl("postgres")}`;
    await runProgram("dropdb", [maintenanceDatabase, "--if-exists", "--force", databaseName]);
    rmSync(dataDirectory, { recursive: true });
  }

  if (!(await waitUntilHealthy(apiUrl, server))) {
    console.error(readFileSync(logPath, "utf8"));
    await stop();
    throw new Error("The development server exited before it was healthy.");
  }
  return { apiUrl, databaseUrl, logPath, processId: server.pid!, stop };
}

/**
 * Publishes a test server to Playwright's workers as API_URL and SERVER_LOG_PATH, and returns the
 * teardown function. A server that API_URL already names is used as it is.
 */
export async function provideTestServer(regionDirectory?: string): Promise<() => Promise<void>> {
  if (process.env.API_URL) return () => Promise.resolve();

  const { apiUrl, logPath, stop } = await startTestServer(regionDirectory);
  Object.assign(process.env, { API_URL: apiUrl, SERVER_LOG_PATH: logPath });
  return stop;
}
