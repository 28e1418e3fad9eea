import { darkColors, lightColors, type ColorName } from "./colors";

const TEXT_PAIRS: [foreground: ColorName, background: ColorName][] = [
  ["caption", "background"],
  ["caption", "card"],
  ["primary", "card"],
  ["primary", "primaryTint"],
  ["onPrimary", "primary"],
  ["text", "raised"],
  ["success", "successTint"],
  ["info", "infoTint"],
  ["warning", "warningTint"],
  ["danger", "dangerTint"],
  ["primaryOnInverse", "inverse"],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("%s theme", (_name, colors) => {
  it.each(TEXT_PAIRS)("has a contrast of at least 4.5 for %s on %s", (foreground, background) => {
    const ratio =
      (getLuminance(colors[foreground]) + 0.05) / (getLuminance(colors[background]) + 0.05);

    expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(4.5);
  });
});
