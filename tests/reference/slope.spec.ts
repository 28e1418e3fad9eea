import { expect, test } from "@playwright/test";

import { getReferencePath, readReferenceJson, requireVariable } from "../support/environment";
import { runInspect } from "../support/runProgram";

const REFERENCE_FILE = "reference/slope.json";

test("slopes differ from gdaldem's by at most 0.7° on average", async () => {
  const points = readReferenceJson<{ slopeDeg: number }[]>(REFERENCE_FILE);

  const samples = await runInspect<{ slopeDeg: number | null }[]>(
    ["terrain", getReferencePath(REFERENCE_FILE)],
    requireVariable("TYROL_API_URL"),
  );

  const errorsDeg = points.map((point, index) =>
    Math.abs((samples[index]?.slopeDeg ?? NaN) - point.slopeDeg),
  );
  const meanErrorDeg = errorsDeg.reduce((sum, errorDeg) => sum + errorDeg) / points.length;
  console.log(`Mean slope error over ${points.length} points: ${meanErrorDeg.toFixed(2)}°`);
  expect(meanErrorDeg).toBeLessThanOrEqual(0.7);
});
