export const lightColors = {
  background: "#ffffff",
  /** Sheets, dialogs and controls that float above the map. */
  surface: "#ffffff",
  card: "#f1f5f9",
  /** The selected segment on a card. */
  raised: "#ffffff",
  border: "#e2e8f0",
  /** Sheet handles and the unfilled part of sliders and progress bars. */
  track: "#cbd5e1",
  backdrop: "rgba(15, 23, 42, 0.45)",

  text: "#0f172a",
  textSecondary: "#334155",
  caption: "#5b6b82",

  primary: "#15803d",
  onPrimary: "#ffffff",
  primaryTint: "#f0fdf4",
  success: "#14532d",
  successTint: "#dcfce7",
  info: "#1e40af",
  infoTint: "#dbeafe",
  warning: "#78350f",
  warningTint: "#fef3c7",
  danger: "#b91c1c",
  dangerTint: "#fee2e2",

  /** Snackbars and instructions, which are dark in both themes. */
  inverse: "#0f172a",
  onInverse: "#ffffff",
  primaryOnInverse: "#4ade80",

  /** The user's position and planned routes. */
  route: "#2563eb",
  recordedTrack: "#e11d48",

  /** Weather symbols. */
  sun: "#d97706",
  precipitation: "#3b82f6",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: "#0b1220",
  surface: "#0b1220",
  card: "#16233a",
  raised: "#334155",
  border: "#1e293b",
  track: "#334155",
  backdrop: "rgba(0, 0, 0, 0.65)",

  text: "#f1f5f9",
  textSecondary: "#cbd5e1",
  caption: "#94a3b8",

  primary: "#4ade80",
  onPrimary: "#052e16",
  primaryTint: "#052e1a",
  success: "#86efac",
  successTint: "#052e1a",
  info: "#93c5fd",
  infoTint: "#172554",
  warning: "#fcd34d",
  warningTint: "#422006",
  danger: "#fca5a5",
  dangerTint: "#450a0a",

  inverse: "#27364f",
  onInverse: "#ffffff",
  primaryOnInverse: "#4ade80",

  route: "#60a5fa",
  recordedTrack: "#fb7185",

  sun: "#fbbf24",
  precipitation: "#60a5fa",
};
