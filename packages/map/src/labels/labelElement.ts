import { formatNumber } from "@toposcope/shared/units";

import type { Label, LabelMetrics, LabelStyle } from "./label";

const FONT_FAMILY = "Inter, sans-serif";
const LINE_HEIGHT = 14;
const MAX_UNWRAPPED_LENGTH = 18;

/** CSS font weight and size. */
const DETAIL_FONT = "500 11px";
const FONTS: Record<LabelStyle, string> = {
  peak: "600 12.5px",
  hut: "600 11.5px",
  town: "600 14.5px",
  village: "500 12.5px",
  hamlet: "500 11px",
  lift: "600 10.5px",
  piste: "500 10.5px",
  touring: "600 10.5px",
  trail: "500 10.5px",
  waterway: "italic 500 11px",
  contour: "500 10px",
};

// These sizes match labels.css.
const PEAK_SYMBOL_HEIGHT = 13;
const HUT_SYMBOL_HEIGHT = 24;
const SELECTION_PADDING = { x: 10, y: 5 };

const LINE_GAP = 2;
const SELECTED_LIFT_GAP = 12;

/** Leaves room for a summit count beside the symbol. */
const MIN_PEAK_WIDTH = 76;

const textContext = document.createElement("canvas").getContext("2d")!;

function measureText(text: string, font: string): number {
  textContext.font = `${font} ${FONT_FAMILY}`;
  return textContext.measureText(text).width;
}

/** Breaks a long name after the space or hyphen nearest to its middle. */
function wrapText({ text, baseline }: Label): string[] {
  if (baseline || text.length <= MAX_UNWRAPPED_LENGTH) return [text];
  const [breakIndex] = Array.from(text.matchAll(/[ -]/g), ({ index }) => index + 1).sort(
    (first, second) => Math.abs(first - text.length / 2) - Math.abs(second - text.length / 2),
  );
  return breakIndex ? [text.slice(0, breakIndex).trimEnd(), text.slice(breakIndex)] : [text];
}

/** The name of a line stands above it. Places and contour heights are centred on their anchors. */
function getTextAnchorY({ style, baseline, isSelected }: Label, height: number): number {
  if (style === "lift" && isSelected) return height + SELECTED_LIFT_GAP;
  return baseline && style !== "contour" ? height + LINE_GAP : height / 2;
}

/** Computes the size of a label's element without creating it. */
export function measureLabel(label: Label): LabelMetrics {
  const lineWidths = wrapText(label).map((line) => measureText(line, FONTS[label.style]));
  if (label.detail) lineWidths.push(measureText(label.detail, DETAIL_FONT));
  const padding = label.isSelected ? SELECTION_PADDING : { x: 0, y: 0 };
  const width = Math.max(...lineWidths) + 2 * padding.x;
  const height = lineWidths.length * LINE_HEIGHT + 2 * padding.y;

  switch (label.style) {
    case "peak":
      return {
        width: Math.max(width, MIN_PEAK_WIDTH),
        height: height + PEAK_SYMBOL_HEIGHT,
        anchorY: height + PEAK_SYMBOL_HEIGHT - 3,
        symbolHeight: PEAK_SYMBOL_HEIGHT,
      };
    case "hut":
      return {
        width,
        height: height + HUT_SYMBOL_HEIGHT,
        anchorY: HUT_SYMBOL_HEIGHT / 2,
        symbolHeight: HUT_SYMBOL_HEIGHT,
      };
    default:
      return { width, height, anchorY: getTextAnchorY(label, height), symbolHeight: 0 };
  }
}

function createPart(className: string, text = "", font = DETAIL_FONT): HTMLElement {
  const part = document.createElement("div");
  part.className = className;
  part.textContent = text;
  part.style.font = `${font}/${LINE_HEIGHT}px ${FONT_FAMILY}`;
  return part;
}

export function createLabelElement(label: Label): HTMLElement {
  const { width, anchorY } = measureLabel(label);
  const text = createPart("text", wrapText(label).join("\n"), FONTS[label.style]);
  if (label.detail) text.append(createPart("detail", label.detail));

  const element = document.createElement("div");
  element.className = `label ${label.style}`;
  element.classList.toggle("selected", label.isSelected ?? false);
  element.style.width = `${width}px`;
  element.style.margin = `${-anchorY}px 0 0 ${-width / 2}px`;
  element.style.transformOrigin = `50% ${anchorY}px`;
  element.append(text, createPart("symbol"), createPart("count", "", FONTS.lift));
  if (label.feature) {
    element.setAttribute("role", "button");
    element.setAttribute("aria-label", [label.text, label.detail].filter(Boolean).join(", "));
  }
  return element;
}

export function setSummitCount(element: HTMLElement, summitCount: number): void {
  element.lastElementChild!.textContent = summitCount > 0 ? `+${formatNumber(summitCount)}` : "";
}

export function setTextOffset(element: HTMLElement, offsetY: number): void {
  element.style.setProperty("--text-offset", `${offsetY}px`);
}
