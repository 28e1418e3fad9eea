import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat, type ImageResult } from "expo-image-manipulator";

const JPEG_QUALITY = 0.9;

/** Rotates clockwise, then scales, into a new cache file. Deletes the file at `sourceUri`. */
export async function convertToJpeg(
  sourceUri: string,
  { rotationDeg, heightPx }: { rotationDeg: number; heightPx?: number },
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri).rotate(rotationDeg);
  if (heightPx !== undefined) context.resize({ height: heightPx });
  try {
    const image = await context.renderAsync();
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
  } finally {
    context.release();
    new File(sourceUri).delete();
  }
}
