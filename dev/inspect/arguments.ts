import { InvalidArgumentError } from "commander";

/** Creates a Commander parser for a number from `min` to `max`. */
export function createNumberParser(min: number, max: number): (text: string) => number {
  return (text) => {
    const value = Number(text);
    if (text.trim() !== "" && value >= min && value <= max) return value;
    throw new InvalidArgumentError(`Expected a number from ${min} to ${max}.`);
  };
}

export const parseLatitude = createNumberParser(-90, 90);
export const parseLongitude = createNumberParser(-180, 180);
