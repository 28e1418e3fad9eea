import type { Challenge, ChallengePeak, CountedClimb } from "@toposcope/shared/api";
import { DAY_MS, HOUR_MS } from "@toposcope/shared/units";

import type { QueueItem } from "./queue";

export interface RemainingTime {
  unit: "day" | "hour";
  count: number;
}

export type TargetStatus =
  { state: "counted"; climbedAt: string } | { state: "pending" | "refused" | "open" };

export type Target = TargetStatus & {
  peak: ChallengePeak;
  /** From 1. It links a marker in the picture with its row. */
  number: number;
};

/** Rounds up. Returns null once the challenge has closed. */
export function getRemainingTime({ endsAt }: Challenge, now: Date): RemainingTime | null {
  const remainingMs = Date.parse(endsAt) - now.getTime();
  if (remainingMs <= 0) return null;
  if (remainingMs < DAY_MS) return { unit: "hour", count: Math.ceil(remainingMs / HOUR_MS) };
  return { unit: "day", count: Math.ceil(remainingMs / DAY_MS) };
}

/** Combines what the server has counted with what the phone still holds. */
export function listTargets(
  challenge: Challenge,
  countedClimbs: CountedClimb[],
  queueItems: QueueItem[],
): Target[] {
  function getStatus(peakId: string): TargetStatus {
    const climb = countedClimbs.find((counted) => counted.peakId === peakId);
    if (climb) return { state: "counted", climbedAt: climb.climbedAt };

    const items = queueItems.filter(
      (item) => item.peakId === peakId && item.climbedAt.startsWith(challenge.month),
    );
    if (items.length === 0) return { state: "open" };
    return { state: items.every((item) => item.refusal) ? "refused" : "pending" };
  }

  return challenge.peaks.map((peak, index) => ({ peak, number: index + 1, ...getStatus(peak.id) }));
}
