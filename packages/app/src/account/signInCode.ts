export const CODE_LENGTH = 6;
export const MAX_ATTEMPT_COUNT = 5;

/** Returns the code, or its first digits, from typed or pasted text. */
export function extractCode(text: string): string {
  return /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, "").slice(-CODE_LENGTH);
}
