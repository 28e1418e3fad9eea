import type { Page } from "@playwright/test";
import { TERRAIN_TILE_SIZE } from "@toposcope/shared/terrain";
import {
  createSyntheticSource,
  renderRoutingTile,
  type SyntheticTerrain,
  type SyntheticWay,
} from "@toposcope/shared/testing";
import type { TileAddress } from "@toposcope/shared/tiles";
import sharp from "sharp";

const TILE_URL_PATTERN = /\/tiles\/(terrain|routing)\/(\d+)\/(\d+)\/(\d+)$/;

/** Replaces the server's terrain and routing tiles, for a flow that needs exact figures. */
export async function serveSyntheticTiles(
  page: Page,
  terrain: SyntheticTerrain,
  ways: SyntheticWay[],
): Promise<void> {
  await page.route(TILE_URL_PATTERN, async (route) => {
    const [, kind, z, x, y] = TILE_URL_PATTERN.exec(route.request().url())!;
    const address = { z: Number(z), x: Number(x), y: Number(y) };
    const body =
      kind === "routing"
        ? renderRoutingTile(terrain, ways, address)
        : await renderTerrainImage(terrain, address);
    await route.fulfill({
      status: body ? 200 : 204,
      headers: { "Access-Control-Allow-Origin": "*" },
      body: Buffer.from(body ?? []),
    });
  });
}

async function renderTerrainImage(terrain: SyntheticTerrain, address: TileAddress) {
  const pixels = await createSyntheticSource(terrain).readTile("terrain", address);
  const raw = { width: TERRAIN_TILE_SIZE, height: TERRAIN_TILE_SIZE, channels: 4 } as const;
  return pixels && sharp(pixels, { raw }).webp({ lossless: true, effort: 0 }).toBuffer();
}
