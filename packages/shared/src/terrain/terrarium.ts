/** Four bytes a pixel, row by row from the top left, with straight alpha. */
export interface RgbaImage {
  width: number;
  height: number;
  data: Uint8ClampedArray<ArrayBuffer>;
}

/** Decodes a lossless image file without changing any channel value. */
export type ImageDecoder = (bytes: Uint8Array) => Promise<RgbaImage>;

const TERRARIUM_OFFSET_M = 32_768;

/** Returns one elevation a pixel. Black pixels, which mark missing data, become NaN. */
export function decodeTerrarium({ data }: RgbaImage): Float32Array {
  const elevationsM = new Float32Array(data.length / 4);
  for (let index = 0; index < elevationsM.length; index++) {
    const code = data[index * 4]! * 256 + data[index * 4 + 1]! + data[index * 4 + 2]! / 256;
    elevationsM[index] = code === 0 ? NaN : code - TERRARIUM_OFFSET_M;
  }
  return elevationsM;
}

/** Encodes elevations in steps of 1/256 m. NaN becomes black. */
export function encodeTerrarium(elevationsM: Float32Array, width: number): RgbaImage {
  const data = new Uint8ClampedArray(elevationsM.length * 4);
  for (let index = 0; index < elevationsM.length; index++) {
    const elevationM = elevationsM[index]!;
    const code = Number.isNaN(elevationM) ? 0 : Math.round((elevationM + TERRARIUM_OFFSET_M) * 256);
    data[index * 4] = code >> 16;
    data[index * 4 + 1] = (code >> 8) & 255;
    data[index * 4 + 2] = code & 255;
    data[index * 4 + 3] = 255;
  }
  return { width, height: elevationsM.length / width, data };
}
