import type { CatalogEntry } from "../api";
import { foldText } from "./foldText";
import { listFoldedWords } from "./tokens";

/** Returns the alternate name that explains a result whose own name does not contain `query`. */
export function findMatchingAlternateName(
  { name, alternateNames = [] }: Pick<CatalogEntry, "name" | "alternateNames">,
  query: string,
): string | null {
  const words = listFoldedWords(query);
  const containsQuery = (text: string) => words.every((word) => foldText(text).includes(word));
  return containsQuery(name) ? null : (alternateNames.find(containsQuery) ?? null);
}
