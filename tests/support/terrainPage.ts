import path from "node:path";
import { pathToFileURL } from "node:url";

import type { Browser, Page } from "@playwright/test";
import type { TerrainService } from "@toposcope/shared/terrainService";
import type { TileAddress, TileKind } from "@toposcope/shared/tiles";

import { REPOSITORY_DIRECTORY } from "./runProgram";

const PAGE_PATH = path.join(REPOSITORY_DIRECTORY, "packages/map/dist/terrain.html");

/** Base64 tile bodies by API path. It stands in for the phone's map database. */
export type TileStore = Record<string, string | null>;

type PageMessage =
  | { type: "ready" }
  | { type: "request"; id: number; params: { kind: TileKind; address: TileAddress } }
  | { type: "response"; result: unknown }
  | { type: "error"; message: string }
  | { type: "chunk"; text: string; isLast: boolean };

/** The globals through which the functions that run in the page communicate. */
declare const window: Omit<Window, "ReactNativeWebView"> & {
  ReactNativeWebView: { postMessage: (text: string) => Promise<void> };
  fetchTile: (tilePath: string) => Promise<string | null>;
  pendingCall: { resolve: (result: unknown) => void; reject: (error: Error) => void };
};

/** Opens the built terrain page. Tiles that `tileStore` lacks are fetched and added to it. */
export async function openTerrainPage(
  browser: Browser,
  apiUrl: string,
  tileStore: TileStore = {},
): Promise<Page> {
  const page = await browser.newPage();
  await attachPageHost(page, apiUrl, tileStore);
  await page.goto(pathToFileURL(PAGE_PATH).href);
  return page;
}

/** Answers the tile requests of the terrain or map page that `page` loads next. */
export async function attachPageHost(
  page: Page,
  apiUrl: string,
  tileStore: TileStore = {},
): Promise<void> {
  await page.exposeFunction("fetchTile", async (tilePath: string) => {
    const response = await fetch(apiUrl + tilePath);
    if (!response.ok) throw new Error(`GET ${tilePath} failed with status ${response.status}`);
    tileStore[tilePath] = Buffer.from(await response.arrayBuffer()).toString("base64") || null;
    return tileStore[tilePath];
  });
  await page.addInitScript(installHost, tileStore);
}

/** Runs in the page, and plays the app's side of the bridge. */
function installHost(tileStore: TileStore): void {
  const chunks: string[] = [];
  window.ReactNativeWebView = {
    async postMessage(text) {
      const message = JSON.parse(text) as PageMessage;
      if (message.type === "chunk") {
        chunks.push(message.text);
        if (message.isLast) await window.ReactNativeWebView.postMessage(chunks.splice(0).join(""));
      }
      if (message.type === "response") window.pendingCall.resolve(message.result);
      if (message.type === "error") window.pendingCall.reject(new Error(message.message));
      if (message.type !== "request") return;

      const { kind, address } = message.params;
      const tilePath = `/tiles/${kind}/${address.z}/${address.x}/${address.y}`;
      const result = tilePath in tileStore ? tileStore[tilePath] : await window.fetchTile(tilePath);
      const data = JSON.stringify({ type: "response", id: message.id, result });
      window.dispatchEvent(new MessageEvent("message", { data }));
    },
  };
}

export function callTerrainPage<Method extends keyof TerrainService>(
  page: Page,
  method: Method,
  params: Parameters<TerrainService[Method]>[0],
) {
  return callPage<Awaited<ReturnType<TerrainService[Method]>>>(page, method, params);
}

/** Calls one method at a time. The duration is measured inside the page. */
export async function callPage<Result>(page: Page, method: string, params: unknown) {
  const { resultJson, durationMs } = await page.evaluate(
    async (data) => {
      const startMs = performance.now();
      const result = await new Promise((resolve, reject) => {
        window.pendingCall = { resolve, reject };
        window.dispatchEvent(new MessageEvent("message", { data }));
      });
      return {
        durationMs: performance.now() - startMs,
        resultJson: JSON.stringify(result ?? null),
      };
    },
    JSON.stringify({ type: "request", id: 0, method, params }),
  );
  return {
    result: JSON.parse(resultJson) as Result,
    durationMs,
  };
}
