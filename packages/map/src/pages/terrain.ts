import { createTerrainService, type TerrainService } from "@toposcope/shared/terrainService";
import type { TileReader } from "@toposcope/shared/tiles";

import { connectToApp, createRemoteTileReader } from "../bridge";
import { decodeImage, encodeImage } from "../image";

const readTile: TileReader = (kind, address) => createRemoteTileReader(app)(kind, address);
const app = connectToApp<TerrainService>(
  createTerrainService({ readTile, decodeImage, encodeImage }),
);
