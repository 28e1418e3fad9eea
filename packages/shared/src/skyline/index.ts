export * from "./alignSkyline";
export { downscaleImage } from "./downscale";
export { computeEvidence } from "./evidence";
export { extractSkyline, SKY_MODELS } from "./extractSkyline";
