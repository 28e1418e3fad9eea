import { formatCompassPoint } from "@toposcope/shared/units";

export const ASPECT_SECTORS = [0, 1, 2, 3, 4, 5, 6, 7];
export const SECTOR_WIDTH_DEG = 360 / ASPECT_SECTORS.length;

export function formatSector(sector: number): string {
  return formatCompassPoint(sector * SECTOR_WIDTH_DEG, 8);
}

/** Joins adjacent sectors clockwise: "NW–E, S". Returns null for none and for all of them. */
export function formatSectorRanges(sectors: number[]): string | null {
  const isSelected = (sector: number) => sectors.includes((sector + 8) % 8);
  const ranges = ASPECT_SECTORS.filter(
    (sector) => isSelected(sector) && !isSelected(sector - 1),
  ).map((first) => {
    let last = first;
    while (isSelected(last + 1)) last++;
    return last === first ? formatSector(first) : `${formatSector(first)}–${formatSector(last)}`;
  });
  return ranges.length > 0 ? ranges.join(", ") : null;
}
