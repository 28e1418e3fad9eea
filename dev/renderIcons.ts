// Renders the icon and splash images from logo.svg. Run `npx tsx dev/renderIcons.ts` after editing it.
import { readFileSync } from "node:fs";
import path from "node:path";

import { darkColors, lightColors } from "@toposcope/app/src/theme/colors";
import sharp from "sharp";

const ASSET_DIRECTORY = path.join(__dirname, "../packages/app/assets");
const IMAGE_SIZE_PX = 1024;

interface LogoImage {
  fileName: string;
  color: string;
  marginPx: number;
  background?: string;
}

const IMAGES: LogoImage[] = [
  {
    fileName: "icon.png",
    color: lightColors.onPrimary,
    marginPx: 100,
    background: lightColors.primary,
  },
  // Android's launcher masks guarantee only the central 66 of 108 units.
  { fileName: "adaptive-icon.png", color: lightColors.onPrimary, marginPx: 224 },
  { fileName: "splash-light.png", color: lightColors.primary, marginPx: 0 },
  { fileName: "splash-dark.png", color: darkColors.primary, marginPx: 0 },
];

async function renderImage({ fileName, color, marginPx, background }: LogoImage): Promise<void> {
  const svg = readFileSync(path.join(ASSET_DIRECTORY, "logo.svg"), "utf8");

  await sharp(Buffer.from(svg.replaceAll("currentColor", color)))
    .resize(IMAGE_SIZE_PX - 2 * marginPx)
    .flatten(background ? { background } : false)
    .extend({
      top: marginPx,
      right: marginPx,
      bottom: marginPx,
      left: marginPx,
      background: background ?? "transparent",
    })
    .toFile(path.join(ASSET_DIRECTORY, fileName));
}

for (const image of IMAGES) void renderImage(image);
