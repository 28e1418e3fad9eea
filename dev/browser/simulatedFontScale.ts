/** Simulates the system's text size, which react-native-web ignores. */
import { Dimensions, type TextProps } from "react-native";

/** The elements of `Text` and `TextInput`. */
const TEXT_SELECTOR = "[dir=auto], [dir=auto] span";

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web does not pass scaling props to the DOM, so this reads React's tree. */
function getMaxFontScale(element: HTMLElement): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"));
  for (let fiber = entry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function getScaledStyle(element: HTMLElement, fontScale: number) {
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scale = Math.min(fontScale, getMaxFontScale(element));
  return { fontSize: `calc(${fontSize} * ${scale})`, lineHeight: `calc(${lineHeight} * ${scale})` };
}

export function applyFontScale(fontScale: number): void {
  const updateDimensions = () => Object.assign(Dimensions.get("window"), { fontScale });
  updateDimensions();
  Dimensions.addEventListener("change", updateDimensions);

  new MutationObserver(() => {
    const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].filter(
      ({ style }) => !style.fontSize.startsWith("calc"),
    );
    // Every style is read before the first is changed, because nested text inherits its size.
    const styles = elements.map((element) => getScaledStyle(element, fontScale));
    elements.forEach((element, index) => Object.assign(element.style, styles[index]));
  }).observe(document.body, { attributeFilter: ["style"], childList: true, subtree: true });
}
