import { createQuantity, formatNumber, type Quantity, type UnitSystem } from "./quantity";

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;
const MILLIMETERS_PER_INCH = 25.4;

/** The unit of long distances, and the distance from which it replaces metres or feet. */
const LONG_DISTANCE_UNITS = {
  metric: { unit: "km", lengthM: 1000, minDistanceM: 999.5 },
  imperial: { unit: "mi", lengthM: METERS_PER_MILE, minDistanceM: 999.5 * METERS_PER_FOOT },
};

/** Formats an elevation, an ascent or another length in whole metres or feet. */
export function formatElevation(elevationM: number, unitSystem: UnitSystem): Quantity {
  return unitSystem === "metric"
    ? createQuantity(formatNumber(elevationM), "m")
    : createQuantity(formatNumber(elevationM / METERS_PER_FOOT), "ft");
}

/** Chooses unit and precision by magnitude: "540 m", "4.2 km", "128 km". */
export function formatDistance(distanceM: number, unitSystem: UnitSystem): Quantity {
  const { unit, lengthM, minDistanceM } = LONG_DISTANCE_UNITS[unitSystem];
  if (distanceM < minDistanceM) return formatElevation(distanceM, unitSystem);

  const distance = distanceM / lengthM;
  return createQuantity(formatNumber(distance, distance < 99.95 ? 1 : 0), unit);
}

/** Keeps one unit and two decimals, for a figure that counts up: "0.54 km". */
export function formatPreciseDistance(distanceM: number, unitSystem: UnitSystem): Quantity {
  const { unit, lengthM } = LONG_DISTANCE_UNITS[unitSystem];
  return createQuantity(formatNumber(distanceM / lengthM, 2), unit);
}

export function formatSpeed(speedKmh: number, unitSystem: UnitSystem): Quantity {
  const speed = (speedKmh * 1000) / LONG_DISTANCE_UNITS[unitSystem].lengthM;
  const unit = unitSystem === "metric" ? "km/h" : "mph";
  return createQuantity(formatCompactNumber(speed), unit);
}

export function formatTemperature(temperatureC: number, unitSystem: UnitSystem): Quantity {
  return unitSystem === "metric"
    ? createQuantity(formatNumber(temperatureC), "°C")
    : createQuantity(formatNumber(temperatureC * 1.8 + 32), "°F");
}

export function formatPrecipitation(precipitationMm: number, unitSystem: UnitSystem): Quantity {
  if (unitSystem === "metric") return createQuantity(formatCompactNumber(precipitationMm), "mm");

  const precipitationIn = precipitationMm / MILLIMETERS_PER_INCH;
  return createQuantity(formatNumber(precipitationIn, precipitationIn < 0.005 ? 0 : 2), "in");
}

export function formatDepth(depthCm: number, unitSystem: UnitSystem): Quantity {
  return unitSystem === "metric"
    ? createQuantity(formatNumber(depthCm), "cm")
    : createQuantity(formatNumber((depthCm * 10) / MILLIMETERS_PER_INCH), "in");
}

/** Uses decimal prefixes, as the storage settings of iOS and Android do. */
export function formatBytes(byteCount: number): Quantity {
  if (byteCount < 999.5e3) return createQuantity(formatNumber(byteCount / 1e3), "kB");
  if (byteCount < 999.5e6) return createQuantity(formatCompactNumber(byteCount / 1e6), "MB");
  return createQuantity(formatCompactNumber(byteCount / 1e9), "GB");
}

/** Keeps one decimal below 10, unless it is zero. */
function formatCompactNumber(value: number): string {
  const hasDecimal = value < 10 && Math.round(value * 10) % 10 !== 0;
  return formatNumber(value, hasDecimal ? 1 : 0);
}
