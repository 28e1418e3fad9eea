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

/** Desktop Chromium needs `--blink-settings=textSizeAdjustEnabled=true`. */
export function applyFontScale(fontScale: number): void {
  const updateDimensions = () => Object.assign(Dimensions.get("window"), { fontScale });
  updateDimensions();
  Dimensions.addEventListener("change", updateDimensions);

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      if (element.style.getPropertyValue("text-size-adjust")) continue;
      const percent = 100 * Math.min(fontScale, getMaxFontScale(element));
      element.style.setProperty("text-size-adjust", `${percent}%`);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
