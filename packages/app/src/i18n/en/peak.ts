export const peak = {
  elevation: "Elevation",
  prominence: "Prominence",
  distance: "From you",
} as const;
