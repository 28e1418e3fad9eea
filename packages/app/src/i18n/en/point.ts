export const point = {
  title: "Point on the map",
  slope: "Slope",
  aspect: "Aspect",
  noTerrain: "There is no terrain data for this point.",
  terrainFailed: "The terrain here is not on this phone yet.",
  belowAvalancheTerrain: "Gentle here. Steeper slopes above can still reach this point.",
  avalancheTerrain: "Avalanche terrain",
  extreme: "Extreme steepness",
} as const;
