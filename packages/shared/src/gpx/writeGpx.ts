import type { Gpx, GpxPoint } from "./gpx";

/** Seven decimals resolve about one centimetre. */
const COORDINATE_DECIMALS = 7;
/** Control characters and unpaired surrogates, which XML 1.0 cannot represent. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Writes a GPX 1.1 document with one track. The output does not depend on the locale. */
export function writeGpx({ name, segments }: Gpx): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Toposcope" xmlns="http://www.topografix.com/GPX/1/1">',
    "  <trk>",
    ...(name === null ? [] : [`    <name>${escapeText(name)}</name>`]),
    ...segments.flatMap((points) => ["    <trkseg>", ...points.map(formatPoint), "    </trkseg>"]),
    "  </trk>",
    "</gpx>\n",
  ].join("\n");
}

function formatPoint({ lat, lon, elevationM, timeMs }: GpxPoint): string {
  // The schema's longitude range excludes 180.
  const lonText = lon.toFixed(COORDINATE_DECIMALS).replace(/^180\./, "-180.");
  const elevation = elevationM === null ? "" : `<ele>${elevationM.toFixed(1)}</ele>`;
  const time = timeMs === null ? "" : `<time>${new Date(timeMs).toISOString()}</time>`;
  return `      <trkpt lat="${lat.toFixed(COORDINATE_DECIMALS)}" lon="${lonText}">${elevation}${time}</trkpt>`;
}

function escapeText(text: string): string {
  return text
    .replace(NON_XML_CHARACTERS, "")
    .replaceAll("&", "&amp;")
    .replaceAll("<", "&lt;")
    .replaceAll(">", "&gt;");
}
