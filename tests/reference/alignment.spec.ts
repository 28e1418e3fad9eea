import { readdir } from "node:fs/promises";

import { expect, test } from "@playwright/test";
import { getCalibration, type Pose } from "@toposcope/shared/finder";
import { toDegrees, toRadians, type LatLon } from "@toposcope/shared/geo";
import {
  ALIGNMENT_FRAME_SIDE_PX,
  computeEvidence,
  downscaleImage,
  extractSkyline,
  SKY_MODELS,
  type FrameGeometry,
} from "@toposcope/shared/skyline";
import sharp from "sharp";

import { getChromiumOptions } from "../support/chromium";
import { getReferencePath, readReferenceJson, requireVariable } from "../support/environment";
import { runInspect } from "../support/runProgram";
import { callTerrainPage, openTerrainPage } from "../support/terrainPage";

interface ReferencePhoto extends LatLon, Pose, FrameGeometry {
  file: string;
}

/** Width over height. Infinity keeps the whole photograph. */
const CROPS = { whole: Infinity, "portrait 3:4": 3 / 4, "portrait 9:16": 9 / 16 };
const FRAME_SIZE = {
  width: ALIGNMENT_FRAME_SIDE_PX,
  height: ALIGNMENT_FRAME_SIDE_PX,
  fit: "inside",
} as const;

const readPhotos = () => readReferenceJson<ReferencePhoto[]>("reference/photos.json");
const openImage = (fileName: string) => sharp(getReferencePath(`photos/${fileName}`));

function getErrorDeg(pose: Omit<Pose, "rollDeg">, photo: ReferencePhoto): number {
  const { azimuthDeg, pitchDeg } = getCalibration({ ...photo, ...pose }, photo);
  return Math.hypot(azimuthDeg, pitchDeg);
}

async function cropPhoto(photo: ReferencePhoto, aspectRatio: number) {
  const image = openImage(photo.file);
  const { width, height } = await image.metadata();
  const left = Math.max(0, Math.round((width - height * aspectRatio) / 2));
  const cropWidth = width - 2 * left;
  const jpeg = await image
    .extract({ left, top: 0, width: cropWidth, height })
    .resize(FRAME_SIZE)
    .jpeg({ quality: 90 })
    .toBuffer();
  const halfTangent = (Math.tan(toRadians(photo.horizontalFovDeg / 2)) * cropWidth) / width;
  return {
    imageBase64: jpeg.toString("base64"),
    horizontalFovDeg: 2 * toDegrees(Math.atan(halfTangent)),
  };
}

test.use({ launchOptions: getChromiumOptions() });

test.describe("the terrain page", () => {
  /** `errorDeg` is null for a declined frame. */
  const results: { crop: string; turnDeg: number; errorDeg: number | null }[] = [];
  const listErrorsDeg = (crop: string, turnDeg: number) =>
    results.flatMap((result) =>
      result.crop === crop && result.turnDeg === turnDeg ? (result.errorDeg ?? []) : [],
    );

  test.beforeAll(async ({ browser }) => {
    const page = await openTerrainPage(browser, requireVariable("LIECHTENSTEIN_API_URL"));
    for (const photo of readPhotos()) {
      for (const [crop, aspectRatio] of Object.entries(CROPS)) {
        const frame = await cropPhoto(photo, aspectRatio);
        for (const turnDeg of [0, 120]) {
          const sensorPose = {
            ...photo.sensorPose,
            azimuthDeg: photo.sensorPose.azimuthDeg + turnDeg,
          };
          const request = { ...frame, viewpoint: photo, sensorPose };
          const { result } = await callTerrainPage(page, "alignSkyline", request);
          results.push({
            crop,
            turnDeg,
            errorDeg: result.isAligned ? getErrorDeg(result.pose, photo) : null,
          });
        }
      }
    }
    console.table(
      Object.keys(CROPS).map((crop) => ({
        crop,
        "within 1°": listErrorsDeg(crop, 0).filter((errorDeg) => errorDeg <= 1).length,
        declined: readPhotos().length - listErrorsDeg(crop, 0).length,
        "largest error": Math.max(...listErrorsDeg(crop, 0)).toFixed(2),
        "declined when turned": readPhotos().length - listErrorsDeg(crop, 120).length,
      })),
    );
  });

  test("aligns at least 90% of the photographs within 1°", () => {
    const alignedCount = listErrorsDeg("whole", 0).filter((errorDeg) => errorDeg <= 1).length;

    expect(alignedCount / readPhotos().length).toBeGreaterThanOrEqual(0.9);
  });

  for (const crop of Object.keys(CROPS)) {
    test(`aligns no ${crop} frame with an error above 3°`, () => {
      expect(Math.max(...listErrorsDeg(crop, 0))).toBeLessThanOrEqual(3);
    });

    test(`declines at least 95% of the ${crop} frames that are turned by 120°`, () => {
      expect(listErrorsDeg(crop, 120).length / readPhotos().length).toBeLessThanOrEqual(0.05);
    });
  }
});

/** Returns the best sky model's fraction of columns that are within 3 pixels of the mask's skyline. */
async function measureExtraction(fileName: string): Promise<number> {
  const { data, info } = await openImage(fileName)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const image = downscaleImage(
    { ...info, data: new Uint8ClampedArray(data) },
    ALIGNMENT_FRAME_SIDE_PX,
  );
  const { width, height } = image;
  const mask = await openImage(fileName.replace(".jpg", "-sky.png"))
    .resize(width, height)
    .extractChannel(0)
    .raw()
    .toBuffer();
  const isSky = (x: number, y: number) => (mask[Math.floor(y) * width + Math.floor(x)] ?? 0) > 127;
  const evidence = computeEvidence(image);
  const columnCounts = SKY_MODELS.map(
    (skyModel) =>
      extractSkyline(evidence, skyModel).filter(({ x, y }) => isSky(x, y - 3) && !isSky(x, y + 3))
        .length,
  );
  return Math.max(...columnCounts) / width;
}

test("extraction follows the sky masks in at least 85% of the columns", async () => {
  const fileNames = (await readdir(getReferencePath("photos"))).filter((name) =>
    name.endsWith(".jpg"),
  );
  let meanFraction = 0;
  for (const fileName of fileNames)
    meanFraction += (await measureExtraction(fileName)) / fileNames.length;

  console.log(
    `Columns on the mask's skyline, ${fileNames.length} photographs: ${meanFraction.toFixed(3)}`,
  );
  expect(meanFraction).toBeGreaterThanOrEqual(0.85);
});

for (const [fileName, convertImage] of Object.entries({
  "upright.png": (image: sharp.Sharp) => image,
  "exif-rotated.jpg": (image: sharp.Sharp) => image.rotate(-90).withMetadata({ orientation: 6 }),
})) {
  test(`inspect align reads ${fileName}`, async () => {
    const photo = readPhotos()[0]!;
    const imagePath = test.info().outputPath(fileName);
    await convertImage(openImage(photo.file)).toFile(imagePath);
    const { azimuthDeg, pitchDeg, rollDeg } = photo.sensorPose;
    const numbers = [photo.lat, photo.lon, azimuthDeg, pitchDeg, rollDeg, photo.horizontalFovDeg];

    const pose = await runInspect<Pose>(
      ["align", imagePath, ...numbers.map(String)],
      requireVariable("LIECHTENSTEIN_API_URL"),
    );

    expect(getErrorDeg(pose, photo)).toBeLessThan(1);
  });
}
