export const gpx = {
  import: "Import GPX",
  export: "Export GPX",
  importFailed: "This file was not imported",
  errors: {
    tooLarge: "It is larger than {{maxSize}}. Split it or export fewer points, then try again.",
    notGpx: "It is not a GPX file. Export it as GPX from the app that it came from.",
    truncated: "It is cut off before its end. Download or export it again.",
    malformed: "It is damaged near line {{lineNumber}}. Download or export it again.",
    invalidPoint: "The point on line {{lineNumber}} has no valid coordinates.",
    noPoints: "It contains no track or route.",
    noTimes: "It has no times, so it is a plan and not a recording. Import it under Routes.",
  },
} as const;
