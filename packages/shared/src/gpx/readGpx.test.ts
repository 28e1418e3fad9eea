import { createGpxReader, readGpxFile } from "./gpxFile";
import { readGpx } from "./readGpx";

const POINT = '<trkpt lat="47" lon="11"/>';

function buildTrack(points: string): string {
  return `<gpx><trk><trkseg>${points}</trkseg></trk></gpx>`;
}

function readPoint(children: string) {
  return readGpx(buildTrack(`<trkpt lat="47.5" lon="11.25">${children}</trkpt>`)).segments[0]![0]!;
}

function readText(text: string) {
  return readGpxFile(
    { sizeBytes: text.length, readText: () => Promise.resolve(text) },
    createGpxReader(readGpx),
  );
}

it("reads the position, elevation and time of a point", () => {
  expect(readPoint("<time>1970-01-01T02:00:01+02:00</time><ele> 812.5 </ele>")).toEqual({
    lat: 47.5,
    lon: 11.25,
    elevationM: 812.5,
    timeMs: 1000,
  });
});

it.each(["", "<ele/>", "<ele>NaN</ele>", "<ele>-32768</ele>"])(
  "reads %j as a missing elevation",
  (children) => {
    expect(readPoint(children).elevationM).toBeNull();
  },
);

it("reads a time without an offset as UTC", () => {
  expect(readPoint("<time>1970-01-01T00:00:02</time>").timeMs).toBe(2000);
});

it("ignores elements of the same name inside extensions", () => {
  expect(readPoint("<ele>5</ele><extensions><x:ele>9</x:ele></extensions>").elevationM).toBe(5);
});

it("returns the non-empty segments of every track", () => {
  const { segments } = readGpx(
    `<gpx><trk><trkseg/><trkseg>${POINT}</trkseg></trk><trk><trkseg>${POINT}${POINT}</trkseg></trk></gpx>`,
  );

  expect(segments.map((points) => points.length)).toEqual([1, 2]);
});

it("reads a route when the file has no track", () => {
  expect(readGpx('<gpx><rte><rtept lat="1" lon="2"/></rte></gpx>').segments).toMatchObject([
    [{ lat: 1, lon: 2 }],
  ]);
});

it("ignores a route that accompanies a track", () => {
  const text = `<gpx><rte><rtept lat="1" lon="2"/></rte><trk><trkseg>${POINT}</trkseg></trk></gpx>`;

  expect(readGpx(text).segments).toMatchObject([[{ lat: 47, lon: 11 }]]);
});

it("takes the name from the track, not from the author", () => {
  const text = `<gpx><metadata><author><name>Anna</name></author></metadata>
    <trk><name><![CDATA[A & B]]></name><trkseg>${POINT}</trkseg></trk></gpx>`;

  expect(readGpx(text).name).toBe("A & B");
});

it("accepts a byte order mark and white space before the declaration", () => {
  expect(readGpx(`\uFEFF\n<?xml version="1.0"?>${buildTrack(POINT)}`).segments).toHaveLength(1);
});

it.each([
  ["notGpx", ""],
  ["notGpx", '{"type": "Feature"}'],
  ["notGpx", "<kml></kml>"],
  ["truncated", `<gpx><trk><trkseg>${POINT}<trkpt lat="4`],
  ["truncated", `<gpx><trk><trkseg>${POINT}</trkseg></trk>`],
  ["malformed", `<gpx><trk><trkseg>${POINT}</trk></gpx>`],
  ["invalidPoint", buildTrack('<trkpt lat="91" lon="11"/>')],
  ["invalidPoint", buildTrack('<trkpt lat="" lon="11"/>')],
  ["noPoints", '<gpx><wpt lat="47" lon="11"/></gpx>'],
])("reports %s for %j", async (code, text) => {
  await expect(readText(text)).rejects.toMatchObject({ code });
});

it("reports the line of an invalid point", async () => {
  await expect(readText(buildTrack('\n\n<trkpt lat="91" lon="11"/>'))).rejects.toMatchObject({
    lineNumber: 3,
  });
});

it("refuses a file above 50 MB without reading it", async () => {
  const file = {
    sizeBytes: 50_000_001,
    readText: () => Promise.reject(new Error("File was read")),
  };

  await expect(readGpxFile(file, createGpxReader(readGpx))).rejects.toMatchObject({
    code: "tooLarge",
  });
});
