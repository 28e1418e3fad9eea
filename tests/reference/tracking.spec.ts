import { readFile, writeFile } from "node:fs/promises";

import { expect, test } from "@playwright/test";
import { readGpx } from "@toposcope/shared/gpx";

import { getReferencePath } from "../support/environment";
import { runInspect, runProgram } from "../support/runProgram";

const ACTIVITY_NAME = "Piz Palü 1/2: A&B 100%";

async function replayGpxFile(fileName: string, accuracyM: number, type = "hike") {
  const { segments } = readGpx(await readFile(getReferencePath(`gpx/${fileName}`), "utf8"));
  const fixes = segments.flat().map(({ lat, lon, elevationM, timeMs }) => {
    return { lat, lon, ele: elevationM, t: new Date(timeMs!), acc: accuracyM };
  });
  const filePath = test.info().outputPath("fixes.json");
  await writeFile(filePath, JSON.stringify(fixes));
  return runInspect<{ distanceM: number; ascentM: number }>(["track", filePath, "--type", type]);
}

for (const accuracyM of [5, 10]) {
  test(`the trail run at ±${accuracyM} m is within 3% of its distance and 15% of its ascent`, async () => {
    const { distanceM, ascentM } = await replayGpxFile("garmin-connect-trail-run.gpx", accuracyM);

    console.log(`${distanceM.toFixed()} of 14,153 m; ascent ${ascentM.toFixed()} of 363 m`);
    expect(Math.abs(distanceM / 14_153 - 1)).toBeLessThanOrEqual(0.03);
    expect(Math.abs(ascentM / 363 - 1)).toBeLessThanOrEqual(0.15);
  });
}

test("no ascent of a ski tour is taken for a lift ride", async () => {
  const fileName = "strava-ski-tour-filzmooshoerndl.gpx";

  const asSki = await replayGpxFile(fileName, 5, "ski");

  expect(asSki.ascentM).toBe((await replayGpxFile(fileName, 5, "other")).ascentM);
});

for (const locale of ["de-DE", "ar-EG"]) {
  test(`an activity exported under ${locale} is valid GPX 1.1 with its name`, async () => {
    const output = await runProgram(
      process.execPath,
      ["--import", "tsx", "tests/reference/printActivityExport.ts", ACTIVITY_NAME],
      { LC_ALL: locale.replace("-", "_"), TZ: "UTC" },
    );
    const file = JSON.parse(output) as { locale: string; fileName: string; text: string };
    expect(file).toMatchObject({ locale, fileName: "Piz Palü 1 2 A&B 100 2027-01-15.gpx" });
    const filePath = test.info().outputPath(file.fileName);
    await writeFile(filePath, file.text);

    await runProgram("xmllint", [
      "--noout",
      "--schema",
      getReferencePath("gpx/gpx-1.1.xsd"),
      filePath,
    ]);

    const name = await runProgram("xmllint", ["--xpath", "string(//*[name()='name'])", filePath]);
    expect(name.trim()).toBe(ACTIVITY_NAME);
  });
}
