import { openTrackingHarness } from "@toposcope/app/testing/trackingHarness";
import { ACTIVITY_TYPES, type ActivityType } from "@toposcope/shared/tracking";
import { Command, Option } from "commander";
import { z } from "zod";

import { printJson, readJsonFile } from "../json";

const fixesSchema = z.array(
  z.object({
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    ele: z.number().nullable().default(null),
    t: z.iso.datetime({ offset: true }).transform((text) => Date.parse(text)),
    acc: z.number(),
  }),
);

export const trackCommand = new Command("track")
  .description("replay fixes through the recorder; needs no server")
  .argument("<file>", "JSON file: [{lat, lon, ele, t, acc}], with t in ISO 8601")
  .addOption(new Option("--type <type>", "activity type").choices(ACTIVITY_TYPES).default("hike"))
  .action(printTrackTotals);

async function printTrackTotals(filePath: string, { type }: { type: ActivityType }): Promise<void> {
  const fixes = await readJsonFile(filePath, fixesSchema);
  const harness = await openTrackingHarness(fixes[0]?.t ?? 0);
  await harness.startRecording(type);
  await harness.mergeFixes(fixes);
  const { distanceM, ascentM, durationS } = await harness.finishRecording();
  await harness.database.close();
  printJson({ distanceM, ascentM, durationS });
}
