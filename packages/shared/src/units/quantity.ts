export type UnitSystem = "metric" | "imperial";

/** A formatted measurement. Statistics style `value` and `unit` apart; sentences use `text`. */
export interface Quantity {
  value: string;
  unit: string;
  text: string;
}

type FractionDigits = 0 | 1 | 2;

function createNumberFormat(fractionDigits: FractionDigits): Intl.NumberFormat {
  // Separators follow the interface language: "2.717 m" in an English sentence reads as 2.7 m.
  return new Intl.NumberFormat("en", {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

// Constructing an Intl.NumberFormat costs far more than calling one.
const NUMBER_FORMATS = [
  createNumberFormat(0),
  createNumberFormat(1),
  createNumberFormat(2),
] as const;

/** Groups thousands and uses the typographic minus sign. A value that rounds to 0 has no sign. */
export function formatNumber(value: number, fractionDigits: FractionDigits = 0): string {
  const magnitude = NUMBER_FORMATS[fractionDigits].format(Math.abs(value));
  const isNegative = Number(value.toFixed(fractionDigits)) < 0;
  return isNegative ? `−${magnitude}` : magnitude;
}

/** A no-break space keeps the unit on the line of its value. */
export function createQuantity(value: string, unit: string): Quantity {
  return { value, unit, text: `${value}\u00a0${unit}` };
}
