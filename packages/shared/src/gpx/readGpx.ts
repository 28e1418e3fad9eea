import { SaxesParser } from "saxes";

import { GpxError, type Gpx, type GpxPoint } from "./gpx";

const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const DATE_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)[T ]([\d:.]+)(Z|[+-]\d\d:?\d\d)?$/;
/** Devices write values such as −32768 and 1e25 for "no elevation". */
const MAX_ABSOLUTE_ELEVATION_M = 9000;

/**
 * Reads GPX 1.0 or 1.1 as a stream, in any element order and namespace. Returns the non-empty
 * segments of all tracks or, in a file without track points, its routes. Throws a `GpxError`.
 */
export function readGpx(text: string): Gpx {
  const collector = new GpxCollector();
  const parser = new SaxesParser();
  parser.on("opentag", (tag) => collector.openElement(tag.name, tag.attributes, parser.line));
  parser.on("text", (content) => collector.appendText(content));
  parser.on("cdata", (content) => collector.appendText(content));
  parser.on("closetag", () => collector.closeElement());
  parser.on("error", ({ message }) => {
    if (!collector.hasRoot) throw new GpxError("notGpx", `The file is not GPX: ${message}`);
    if (!/<\/(\w+:)?gpx\s*>/.test(text)) {
      throw new GpxError("truncated", "The file is truncated: it ends before </gpx>");
    }
    throw new GpxError("malformed", `The file has malformed XML at ${message}`, parser.line);
  });
  // Some exporters put white space before the XML declaration, which XML forbids.
  parser.write(text.trimStart()).close();
  return collector.getGpx();
}

class GpxCollector {
  hasRoot = false;
  private readonly openElements: string[] = [];
  private readonly segments = { trkpt: [] as GpxPoint[][], rtept: [] as GpxPoint[][] };
  private readonly namesByParent = new Map<string, string>();
  private segment: GpxPoint[] | null = null;
  private point: GpxPoint | null = null;
  private text = "";

  openElement(qualifiedName: string, attributes: Record<string, string>, lineNumber: number): void {
    const element = qualifiedName.slice(qualifiedName.indexOf(":") + 1);
    if (!this.hasRoot && element !== "gpx") {
      throw new GpxError("notGpx", `The file is not GPX: its root element is <${element}>`);
    }
    this.hasRoot = true;
    this.openElements.push(element);
    this.text = "";
    if (element !== "trkpt" && element !== "rtept") return;

    if (!this.segment) {
      this.segment = [];
      this.segments[element].push(this.segment);
    }
    this.point = parsePoint(attributes, lineNumber);
    this.segment.push(this.point);
  }

  appendText(content: string): void {
    this.text += content;
  }

  closeElement(): void {
    const element = this.openElements.pop();
    const parent = this.openElements.at(-1) ?? "";
    if (element === "trkseg" || element === "trk" || element === "rte") {
      this.segment = null;
    } else if (this.point && (parent === "trkpt" || parent === "rtept")) {
      if (element === "ele") this.point.elevationM = parseElevation(this.text);
      if (element === "time") this.point.timeMs = parseTime(this.text);
    } else if (element === "name" && !this.namesByParent.get(parent)) {
      this.namesByParent.set(parent, this.text.replace(/\s+/g, " ").trim());
    }
  }

  getGpx(): Gpx {
    const segments = this.segments.trkpt.length > 0 ? this.segments.trkpt : this.segments.rtept;
    if (segments.length === 0) {
      throw new GpxError("noPoints", "The file has no <trkpt> or <rtept> element");
    }
    const names = ["metadata", "gpx", "trk", "rte"].map((parent) => this.namesByParent.get(parent));
    return { name: names.find(Boolean) ?? null, segments };
  }
}

function parsePoint(attributes: Record<string, string>, lineNumber: number): GpxPoint {
  const { lat: latText = "", lon: lonText = "" } = attributes;
  const lat = parseDecimal(latText);
  const lon = parseDecimal(lonText);
  if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) {
    return { lat, lon, elevationM: null, timeMs: null };
  }
  throw new GpxError(
    "invalidPoint",
    `The point on line ${lineNumber} has invalid coordinates: lat="${latText}", lon="${lonText}"`,
    lineNumber,
  );
}

/** Accepts the decimal comma that exporters write under some locales. Returns NaN when invalid. */
function parseDecimal(text: string): number {
  const decimal = text.trim().replace(",", ".");
  return DECIMAL_PATTERN.test(decimal) ? Number(decimal) : NaN;
}

function parseElevation(text: string): number | null {
  const elevationM = parseDecimal(text);
  return Math.abs(elevationM) <= MAX_ABSOLUTE_ELEVATION_M ? elevationM : null;
}

/** GPX defines a time without an offset as UTC, which `Date.parse` would read as local time. */
function parseTime(text: string): number | null {
  const match = DATE_TIME_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, date, time, offset = "Z"] = match;
  const timeMs = Date.parse(`${date}T${time}${offset}`);
  return Number.isNaN(timeMs) ? null : timeMs;
}
