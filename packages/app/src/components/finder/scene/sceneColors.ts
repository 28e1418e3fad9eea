/** Marks that are drawn straight on the picture, whose brightness does not follow the theme. */
export const overlayColors = {
  line: "#ffffff",
  casing: "#0f172a",
  sun: "#fbbf24",
  scrim: "#0a2350",
  leader: "rgba(15, 23, 42, 0.7)",
} as const;

export const skyColors = {
  light: {
    zenith: "#3b7dd3",
    middle: "#86b4e8",
    horizon: "#e3edf9",
    ground: "#d3e2f3",
    tint: "transparent",
  },
  dark: {
    zenith: "#1b3a7c",
    middle: "#6488cf",
    horizon: "#ffd9bd",
    ground: "#b4c0d8",
    tint: "rgba(8, 16, 40, 0.3)",
  },
} as const;
