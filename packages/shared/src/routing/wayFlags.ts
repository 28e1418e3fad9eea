import type { PathWay, SacGrade } from "../route";

// server/internal/routingtile/flags.go writes these bits.

export const WAY_CLASSES = [
  "majorRoad",
  "minorRoad",
  "track",
  "footway",
  "steps",
  "path",
  "viaFerrata",
  "piste",
] as const;
export type WayClass = (typeof WAY_CLASSES)[number];

export const WAY_CLASS_SHIFT = 3;
const FIELD_MASK = 0b111;

export const WAY_FLAGS = {
  footAccess: 1 << 6,
  skiAccess: 1 << 7,
  bikeForwardAccess: 1 << 8,
  bikeBackwardAccess: 1 << 9,
  bridge: 1 << 10,
  tunnel: 1 << 11,
  skiTour: 1 << 12,
} as const;

export function hasFlag(flags: number, flag: number): boolean {
  return (flags & flag) !== 0;
}

/** Returns 0 for an ungraded way. */
export function getSacGrade(flags: number): SacGrade | 0 {
  return (flags & FIELD_MASK) as SacGrade | 0;
}

export function getWayClass(flags: number): WayClass {
  return WAY_CLASSES[(flags >> WAY_CLASS_SHIFT) & FIELD_MASK]!;
}

export function describeWay(flags: number): PathWay {
  const wayClass = getWayClass(flags);
  return {
    kind: wayClass === "path" || wayClass === "viaFerrata" ? wayClass : "other",
    sacGrade: getSacGrade(flags) || null,
    structure:
      (["tunnel", "bridge"] as const).find((name) => hasFlag(flags, WAY_FLAGS[name])) ?? null,
  };
}
