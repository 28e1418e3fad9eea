export * from "./aerialView";
export * from "./computePanorama";
export * from "./distanceBands";
export * from "./horizon";
export { MIN_IMAGE_ALTITUDE_DEG, subdivideBounds } from "./image/imageLayout";
export * from "./image/renderImage";
export * from "./peakCatalog";
export { loadScene, type Scene } from "./scene";
export * from "./types";
