/** Starts the development server and Expo, and stops both when either exits. */
import { spawn, spawnSync, type ChildProcess } from "node:child_process";
import path from "node:path";

import { buildPages } from "./buildPages";
import { compileDevServer, SERVER_DIRECTORY, waitUntilHealthy } from "./devServer";

const LOOPBACK_HOSTS = ["127.0.0.1", "localhost"];
const host = process.env.HOST ?? "127.0.0.1";
const apiPort = process.env.PORT ?? "8080";
const appPort = process.env.APP_PORT ?? "8081";
const children: ChildProcess[] = [];

function stopChildren(): void {
  for (const child of children) child.kill("SIGTERM");
}

function superviseChild(child: ChildProcess): ChildProcess {
  children.push(child);
  child.on("exit", (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
  return child;
}

function startExpo(): ChildProcess {
  const cli = require.resolve("expo/bin/cli");
  const hostFlag = LOOPBACK_HOSTS.includes(host) ? "--localhost" : "--lan";
  return spawn(process.execPath, [cli, "start", "--dev-client", hostFlag, "--port", appPort], {
    cwd: path.join(SERVER_DIRECTORY, "../dev"),
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...process.env,
      EXPO_PUBLIC_API_PORT: apiPort,
    },
    stdio: "inherit",
  });
}

async function main(): Promise<void> {
  if (spawnSync("go", ["version"]).error) {
    throw new Error("Go was not found: install Go 1.26 and add its bin directory to PATH.");
  }
  console.log("Compiling the server. The first compilation takes about three minutes.");
  const [executable] = await Promise.all([compileDevServer(), buildPages()]);

  process.on("SIGINT", stopChildren).on("SIGTERM", stopChildren);
  const server = superviseChild(spawn(executable, { stdio: ["ignore", "inherit", "inherit"] }));
  const apiUrl = `http://${host === "0.0.0.0" ? "127.0.0.1" : host}:${apiPort}`;
  if (!(await waitUntilHealthy(apiUrl, server))) return;

  superviseChild(startExpo());
  console.log(`API: ${apiUrl}\nBrowser preview: http://localhost:${appPort}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
