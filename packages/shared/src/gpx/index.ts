export * from "./fileName";
export * from "./gpx";
export * from "./readGpx";
export * from "./writeGpx";
