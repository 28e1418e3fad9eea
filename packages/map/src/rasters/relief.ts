import { clamp, smoothstep } from "@toposcope/shared/math";
import { getCellSizeM, TERRAIN_TILE_SIZE, type RgbaImage } from "@toposcope/shared/terrain";
import { getTileBbox, type TileAddress } from "@toposcope/shared/tiles";

import { createColorRamp, parseColor } from "../style/color";
import type { Palette } from "../style/palette";
import { createImage } from "./raster";
import type { SurfaceTile } from "./surface";

const SIZE = TERRAIN_TILE_SIZE;

/** Returns the share of bare rock. Vegetation holds on steeper ground at low elevation. */
function getCliffFraction(elevationM: number, gradient: number): number {
  const minGradient = 1 - 0.65 * smoothstep(1200, 2400, elevationM);
  return smoothstep(minGradient, minGradient + 0.4, gradient);
}

/** Tints the ground by elevation, with bare rock on steep faces and haze beyond the terrain. */
export function paintRelief(
  { elevationsM, haze }: SurfaceTile,
  address: TileAddress,
  palette: Palette,
): RgbaImage {
  const [, south, , north] = getTileBbox(address);
  const cellSizeM = getCellSizeM((south + north) / 2, address.z);
  const getTint = createColorRamp(palette.relief);
  const cliff = parseColor(palette.cliff);
  const fog = parseColor(palette.fog);
  const image = createImage(SIZE);

  for (let row = 0; row < SIZE; row++) {
    for (let column = 0; column < SIZE; column++) {
      // A border pixel takes the gradient of its inner neighbour.
      const center = clamp(row, 1, SIZE - 2) * SIZE + clamp(column, 1, SIZE - 2);
      const eastRiseM = elevationsM[center + 1]! - elevationsM[center - 1]!;
      const southRiseM = elevationsM[center + SIZE]! - elevationsM[center - SIZE]!;
      const gradient = Math.sqrt(eastRiseM ** 2 + southRiseM ** 2) / (2 * cellSizeM);

      const index = row * SIZE + column;
      const tint = getTint(elevationsM[index]!);
      const cliffFraction = getCliffFraction(elevationsM[index]!, gradient);
      const hazeFraction = haze ? haze[index]! : 0;
      for (let channel = 0; channel < 3; channel++) {
        const ground = tint[channel]! + (cliff[channel]! - tint[channel]!) * cliffFraction;
        image.data[index * 4 + channel] = ground + (fog[channel]! - ground) * hazeFraction;
      }
      image.data[index * 4 + 3] = 255;
    }
  }
  return image;
}
