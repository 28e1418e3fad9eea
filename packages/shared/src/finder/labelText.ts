const MAX_UNSHORTENED_NAME_LENGTH = 16;
/** The start of a parenthesis, or of the second language in "Ortler - Ortles" or "Ortler / Ortles". */
const SECONDARY_NAME_PATTERN = /\s\(|\s[-–]\s|\s?[/;]/;
/** Hangul Jamo; the scripts from here on are mostly one em wide. */
const FIRST_WIDE_CODE_POINT = 0x1100;

/** Drops the secondary part of a long name. */
export function shortenPeakName(name: string): string {
  if (name.length <= MAX_UNSHORTENED_NAME_LENGTH) return name;
  return name.split(SECONDARY_NAME_PATTERN)[0] || name;
}

/** Returns an upper estimate of the width of semibold text. */
export function estimateTextWidthPx(text: string, fontSizePx: number): number {
  let widthEm = 0.6;
  for (const character of text) {
    if (character.charCodeAt(0) >= FIRST_WIDE_CODE_POINT) widthEm += 1;
    else if (/[\p{Lu}mw]/u.test(character)) widthEm += 0.85;
    else if (/[fijlrt\s.,']/.test(character)) widthEm += 0.36;
    else widthEm += 0.62;
  }
  return widthEm * fontSizePx;
}
