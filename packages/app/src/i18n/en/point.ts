export const point = {
  title: "Point on the map",
  slope: "Slope",
  aspect: "Aspect",
  noTerrain: "There is no terrain data for this point.",
  terrainFailed: "The terrain here is not on this phone yet.",
  belowAvalancheTerrain: "Gentle slope. Check what lies above it.",
  avalancheTerrain: "Avalanche terrain",
  extreme: "Extreme steepness",
} as const;
