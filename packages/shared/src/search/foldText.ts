/** Lower-case letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ð: "d",
  þ: "th",
  ł: "l",
  ħ: "h",
  ı: "i",
  ς: "σ",
};

const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");

/**
 * Reduces a name or a query to lower-case words without diacritics, separated by single spaces.
 * The server applies the same rule; server/api/search-folding.json holds the cases of both.
 */
export function foldText(text: string): string {
  return (
    text
      .normalize("NFKD")
      .toLowerCase()
      .replace(/\p{Mn}/gu, "")
      .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter]!)
      // An elision separates words ("d'Argentière"); another apostrophe does not ("King's").
      .replace(/([dl])['’]([aeiouh])/g, "$1 $2")
      .replace(/['’‘ʻʼ]/g, "")
      .replace(/[^\p{L}\p{N}\p{M}]+/gu, " ")
      .trim()
  );
}
