/** Covers the daylight renderings in the dark theme. */
export const NIGHT_SHADE = { color: "#0b1a3d", opacity: 0.42 };

export const SKY_COLORS = {
  light: { zenith: "#5b97e0", horizon: "#d9e8f9" },
  dark: { zenith: "#0c1a45", horizon: "#6f6a8c" },
};
