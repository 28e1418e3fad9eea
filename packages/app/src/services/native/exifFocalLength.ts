import { z } from "zod";

import { DEFAULT_FOCAL_LENGTH_35MM } from "../cameraFeed";

/** The range of main cameras. Some phones write 0, or the physical focal length. */
const focalLengthSchema = z.number().min(18).max(40).optional().catch(undefined);

const exifSchema = z
  .object({
    /** Android */
    FocalLengthIn35mmFilm: focalLengthSchema,
    /** iOS */
    FocalLenIn35mmFilm: focalLengthSchema,
  })
  .nullish();

export function parseFocalLength35mm(exif: unknown): number {
  const tags = exifSchema.parse(exif);
  return tags?.FocalLengthIn35mmFilm ?? tags?.FocalLenIn35mmFilm ?? DEFAULT_FOCAL_LENGTH_35MM;
}
