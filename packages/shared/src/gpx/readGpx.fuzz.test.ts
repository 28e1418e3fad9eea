import fc from "fast-check";

import { GpxError, type Gpx, type GpxPoint } from "./gpx";
import { readGpx } from "./readGpx";
import { writeGpx } from "./writeGpx";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const TOKENS = `<?xml version="1.0"?><gpx><metadata><name>Tour &amp; hut</name></metadata>
  <trk><trkseg><trkpt lat="47.1" lon="11.2"><ele>2000.5</ele><time>2027-01-09T08:00:00Z</time></trkpt>
  <trkpt lat="47.2" lon="11.3"/></trkseg></trk><rte><rtept lat="-45" lon="170"/></rte></gpx>`.split(
  /(?=[<"])|(?<=[>"])/,
);

const insertions = fc.oneof(
  fc.constantFrom("", ...TOKENS),
  fc.double().map(String),
  fc.string({ unit: "binary" }),
);
const mutatedFiles = fc
  .array(fc.tuple(fc.nat(TOKENS.length), fc.nat(2), insertions), { maxLength: 3 })
  .map((edits) => {
    const tokens = [...TOKENS];
    for (const [index, deleteCount, inserted] of edits) tokens.splice(index, deleteCount, inserted);
    return tokens.join("");
  });

/** Values with the precision that `writeGpx` keeps. */
const points = fc.record<GpxPoint>({
  lat: fc.integer({ min: -90e7, max: 90e7 }).map((units) => units / 1e7),
  lon: fc.integer({ min: -180e7, max: 180e7 - 1 }).map((units) => units / 1e7),
  elevationM: fc.option(fc.integer({ min: -4000, max: 88_000 }).map((units) => units / 10)),
  timeMs: fc.option(fc.integer({ min: 0, max: Date.UTC(2100, 0) })),
});

function readOrNull(text: string): Gpx | null {
  try {
    return readGpx(text);
  } catch (error) {
    if (error instanceof GpxError) return null;
    throw error;
  }
}

function isValidPoint({ lat, lon, elevationM, timeMs }: GpxPoint): boolean {
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isOnEarth && Math.abs(elevationM ?? 0) <= 9000 && Number.isFinite(timeMs ?? 0);
}

it("throws a GpxError for a mutated file, or returns only valid points", () => {
  fc.assert(
    fc.property(mutatedFiles, (text) =>
      (readOrNull(text)?.segments ?? []).flat().every(isValidPoint),
    ),
    PROPERTY_OPTIONS,
  );
});

it("reads back the points that writeGpx writes under any name", () => {
  const segmentLists = fc.array(fc.array(points, { minLength: 1 }), { minLength: 1, maxLength: 2 });

  fc.assert(
    fc.property(fc.string({ unit: "binary" }), segmentLists, (name, segments) => {
      expect(readGpx(writeGpx({ name, segments })).segments).toEqual(segments);
    }),
    PROPERTY_OPTIONS,
  );
});
