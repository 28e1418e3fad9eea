export const chart = {
  label: "Elevation profile",
  noElevation: "No elevation data here",
} as const;
