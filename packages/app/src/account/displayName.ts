export const MIN_DISPLAY_NAME_LENGTH = 3;
export const MAX_DISPLAY_NAME_LENGTH = 24;

/** Counts as the server does: code points, after collapsing spaces and composing accents. */
export function getDisplayNameLength(text: string): number {
  return [...text.trim().replace(/\s+/g, " ").normalize("NFC")].length;
}
