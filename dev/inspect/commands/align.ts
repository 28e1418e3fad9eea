import { ALIGNMENT_FRAME_SIDE_PX } from "@toposcope/shared/skyline";
import { Command } from "commander";
import sharp from "sharp";

import { createNumberParser, parseLatitude, parseLongitude } from "../arguments";
import { printJson } from "../json";
import { requirePanorama } from "../requirePanorama";
import { runInSession } from "../session";

export const alignCommand = new Command("align")
  .description("correct a photograph's pose by matching its skyline; prints null when declined")
  .argument("<image>", "a JPEG or PNG file")
  .argument("<lat>", "latitude in degrees", parseLatitude)
  .argument("<lon>", "longitude in degrees", parseLongitude)
  .argument("<azimuth>", "degrees clockwise from true north", createNumberParser(-720, 720))
  .argument("<pitch>", "degrees above the horizontal", createNumberParser(-90, 90))
  .argument("<roll>", "degrees clockwise", createNumberParser(-360, 360))
  .argument(
    "<hfov>",
    "degrees that the image's width spans, after EXIF rotation",
    createNumberParser(1, 150),
  )
  .action(printAlignment);

async function readFrameBase64(imagePath: string): Promise<string> {
  try {
    const png = await sharp(imagePath)
      .autoOrient()
      .resize(ALIGNMENT_FRAME_SIDE_PX, ALIGNMENT_FRAME_SIDE_PX, {
        fit: "inside",
        withoutEnlargement: true,
      })
      .png()
      .toBuffer();
    return png.toString("base64");
  } catch (error) {
    throw new Error(`Cannot read ${imagePath}: ${(error as Error).message}`, { cause: error });
  }
}

async function printAlignment(
  imagePath: string,
  lat: number,
  lon: number,
  azimuthDeg: number,
  pitchDeg: number,
  rollDeg: number,
  horizontalFovDeg: number,
): Promise<void> {
  const imageBase64 = await readFrameBase64(imagePath);
  const sensorPose = { azimuthDeg, pitchDeg, rollDeg };
  const alignment = await runInSession(async ({ terrainService }) => {
    const { viewpoint } = await requirePanorama(terrainService, { lat, lon });
    return terrainService.alignSkyline({ viewpoint, imageBase64, sensorPose, horizontalFovDeg });
  });

  if (!alignment.isAligned) {
    console.error(`declined: ${alignment.reason}`);
    printJson(null);
    return;
  }
  printJson({
    azimuthDeg: Number(alignment.pose.azimuthDeg.toFixed(2)) % 360,
    pitchDeg: Number(alignment.pose.pitchDeg.toFixed(2)),
    confidence: Number(alignment.confidence.toFixed(2)),
  });
}
