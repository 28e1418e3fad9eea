import { buildDatedFileName } from "./fileName";
import type { GpxPoint } from "./gpx";
import { readGpx } from "./readGpx";
import { writeGpx } from "./writeGpx";

const POINT: GpxPoint = { lat: 46.3785, lon: 9.9603, elevationM: 3899.5, timeMs: 1.8e12 };

function writePoint(fields: Partial<GpxPoint>): string {
  return writeGpx({ name: null, segments: [[{ ...POINT, ...fields }]] });
}

describe("writeGpx", () => {
  it("writes a document that reads back unchanged", () => {
    const gpx = {
      name: "Piz Palü 1/2: A&B <100%> 🏔",
      segments: [[POINT], [{ ...POINT, elevationM: null, timeMs: null }]],
    };

    expect(readGpx(writeGpx(gpx))).toEqual(gpx);
  });

  it("drops characters that XML cannot represent", () => {
    expect(writeGpx({ name: "A\u0000B\uD83C", segments: [] })).toContain("<name>AB</name>");
  });

  it("writes small coordinates without an exponent", () => {
    expect(writePoint({ lat: 1e-7 })).toContain('lat="0.0000001"');
  });

  it("writes longitude 180 as -180", () => {
    expect(writePoint({ lon: 179.99999999 })).toContain('lon="-180.0000000"');
  });
});

describe("buildDatedFileName", () => {
  const date = new Date(2027, 0, 15, 23, 30);

  it.each([
    ["Piz Palü 1/2: A&B 100%", "Piz Palü 1 2 A&B 100 2027-01-15.gpx"],
    ["../../notes", "notes 2027-01-15.gpx"],
    ["富士山", "富士山 2027-01-15.gpx"],
    ["???", "Toposcope 2027-01-15.gpx"],
  ])("converts %j to %j", (name, expected) => {
    expect(buildDatedFileName(name, date, "gpx")).toBe(expected);
  });

  it("stays within 255 bytes", () => {
    expect(Buffer.byteLength(buildDatedFileName("🏔".repeat(100), date, "gpx"))).toBe(255);
  });
});
