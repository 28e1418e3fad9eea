export * from "./fileName";
export * from "./gpx";
export * from "./gpxFile";
export * from "./readGpx";
export * from "./writeGpx";
