import { foldText } from "./foldText";

/** Generic endings of compound names, so that "pfeis hutte" matches "Pfeishütte". */
const GENERIC_ENDING_PATTERN = /.(spitze|hutte|kogel|kopf|horn|joch|berg|haus|bahn|alm)$/;

export interface SearchToken {
  /** A folded word of a name, or the generic ending of one. */
  text: string;
  isNameStart: boolean;
  /** The length of the whole folded name. */
  nameLength: number;
}

export function listFoldedWords(text: string): string[] {
  return foldText(text).split(" ").filter(Boolean);
}

/** Lists the distinct tokens of an entry's names. Of equal tokens, the earliest is kept. */
export function listSearchTokens(names: string[]): SearchToken[] {
  const spellings = new Set([...names, ...names.map(expandUmlauts)]);
  const tokensByText = new Map<string, SearchToken>();
  for (const token of [...spellings].flatMap(listNameTokens)) {
    if (!tokensByText.has(token.text)) tokensByText.set(token.text, token);
  }
  return [...tokensByText.values()];
}

/** German is typed as "Moench" on a keyboard without umlauts. */
function expandUmlauts(name: string): string {
  return name.replace(/[äöü]/gi, "$&e");
}

function listNameTokens(name: string): SearchToken[] {
  const words = listFoldedWords(name);
  const endings = words.flatMap((word) => GENERIC_ENDING_PATTERN.exec(word)?.[1] ?? []);
  const nameLength = words.join(" ").length;
  return [...words, ...endings].map((text, index) => ({
    text,
    isNameStart: index === 0,
    nameLength,
  }));
}
