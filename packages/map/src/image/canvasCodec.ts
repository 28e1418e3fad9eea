import type { RgbaImage } from "@toposcope/shared/terrain";

let sharedContext: CanvasRenderingContext2D | null = null;

/**
 * Returns a cleared context of the given size. One canvas serves every call, because WKWebView
 * limits total canvas memory, and iOS 15 has no OffscreenCanvas.
 */
function resetContext(width: number, height: number): CanvasRenderingContext2D {
  sharedContext ??= document.createElement("canvas").getContext("2d", { willReadFrequently: true });
  if (!sharedContext) throw new Error("Cannot create a 2D canvas context");
  sharedContext.canvas.width = width;
  sharedContext.canvas.height = height;
  return sharedContext;
}

/** Decodes an opaque image exactly: a colour conversion would change encoded elevations. */
export async function decodeImage(bytes: Uint8Array): Promise<RgbaImage> {
  const bitmap = await createImageBitmap(new Blob([bytes.slice()]), {
    colorSpaceConversion: "none",
    premultiplyAlpha: "none",
  });
  const { width, height } = bitmap;
  const context = resetContext(width, height);
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  return context.getImageData(0, 0, width, height);
}

/** Resolves to a PNG `data:` URI. */
export function encodeImage({ data, width, height }: RgbaImage): Promise<string> {
  const context = resetContext(width, height);
  context.putImageData(new ImageData(data, width, height), 0, 0);
  return Promise.resolve(context.canvas.toDataURL("image/png"));
}
