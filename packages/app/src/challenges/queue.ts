import type { Challenge } from "@toposcope/shared/api";
import { z } from "zod";

import type { UnsyncedClimb } from "../db/user/climbSync";
import type { KeyValueStorage } from "../services/keyValueStorage";
import { REFUSALS, type Refusal } from "./refusal";

export const QUEUE_STORAGE_KEY = "toposcope.challengeQueue";

export interface QueueItem extends UnsyncedClimb {
  activityId: string;
  /** Null while the stored challenge list has no challenge for the climb's month. */
  challengeId: string | null;
  refusal: Refusal | null;
}

export interface ChallengeList {
  challenges: Challenge[];
  /** ISO 8601 in UTC. */
  fetchedAt: string;
}

/** The fields of a stored item that the climbs table cannot supply again. */
const storedItemSchema = z.object({
  id: z.string(),
  activityId: z.string(),
  refusal: z.enum(REFUSALS).nullable(),
});

type StoredItem = z.infer<typeof storedItemSchema>;

/** An unreadable queue counts as empty: `buildQueue` restores its items from the climbs. */
export async function readStoredQueue(storage: KeyValueStorage): Promise<StoredItem[]> {
  try {
    const text = await storage.getItem(QUEUE_STORAGE_KEY);
    return storedItemSchema.array().parse(JSON.parse(text ?? "[]"));
  } catch {
    return [];
  }
}

/** Returns an item for each climb that counts, or may count. Other climbs never leave the phone. */
export function buildQueue(
  climbs: UnsyncedClimb[],
  storedItems: StoredItem[],
  list: ChallengeList | null,
): QueueItem[] {
  return climbs.flatMap((climb) => {
    const challenge = list?.challenges.find(({ month }) => climb.climbedAt.startsWith(month));
    const isListOutdated = !list || list.fetchedAt < climb.climbedAt;
    const mayCount = challenge ? challenge.peakIds.includes(climb.peakId) : isListOutdated;
    if (!mayCount) return [];

    const storedItem = storedItems.find(({ id }) => id === climb.id);
    return {
      ...climb,
      // A climb outlives its activity, and its own ID is as good an idempotency key.
      activityId: storedItem?.activityId ?? climb.activityId ?? climb.id,
      challengeId: challenge?.id ?? null,
      refusal: storedItem?.refusal ?? null,
    };
  });
}
