import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import sirv from "sirv";

import { buildPages } from "../../scripts/buildPages";
import { REPOSITORY_DIRECTORY, runProgram } from "../support/runProgram";
import { provideTestServer } from "../support/testServer";

/** Returns the directory of the web export. APP_DIRECTORY names an existing one. */
async function exportApp(): Promise<string> {
  if (process.env.APP_DIRECTORY)
    return path.resolve(REPOSITORY_DIRECTORY, process.env.APP_DIRECTORY);

  await buildPages();
  await runProgram(
    "npm",
    ["exec", "-w", "@toposcope/dev", "--", "expo", "export", "--platform", "web", "--no-minify"],
    {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    },
  );
  return path.join(REPOSITORY_DIRECTORY, "dev/dist");
}

export default async function startServers(): Promise<() => Promise<void>> {
  const appDirectory = await exportApp();
  const stopTestServer = await provideTestServer(
    process.env.REGION_DIRECTORY &&
      path.resolve(REPOSITORY_DIRECTORY, process.env.REGION_DIRECTORY),
  );

  const appServer = createServer(sirv(appDirectory, { single: true })).listen(0, "127.0.0.1");
  await once(appServer, "listening");
  process.env.APP_URL = `http://127.0.0.1:${(appServer.address() as AddressInfo).port}`;

  return async () => {
    appServer.close();
    await stopTestServer();
  };
}
