import foldingCases from "../../../../server/api/search-folding.json";
import { foldText } from "./foldText";

it.each(foldingCases)("folds $text to $folded", ({ text, folded }) => {
  expect(foldText(text)).toBe(folded);
});
