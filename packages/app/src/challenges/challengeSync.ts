import {
  listChallenges,
  submitChallengeProgress,
  type ApiClient,
  type ChallengeProgress,
} from "@toposcope/shared/api";
import { createTaskQueue } from "@toposcope/shared/taskQueue";
import { createStore } from "zustand/vanilla";

import { getFetchedAt } from "../data/cachedApi";
import { getErrorCause } from "../data/errorCause";
import { SignInRequiredError, type Session } from "../data/session";
import type { Database } from "../db/database";
import {
  assignClimbOwners,
  insertSignOut,
  listUnsyncedClimbs,
  markClimbSettled,
} from "../db/user/climbSync";
import type { Clock } from "../services/clock";
import type { KeyValueStorage } from "../services/keyValueStorage";
import type { Unsubscribe } from "../services/unsubscribe";
import {
  buildQueue,
  QUEUE_STORAGE_KEY,
  readStoredQueue,
  type ChallengeList,
  type QueueItem,
} from "./queue";
import { getRefusal } from "./refusal";
import { getRetryDelayMs } from "./retryDelay";

export interface SyncState {
  /** The items of every account that has used this phone. */
  items: QueueItem[];
  /** What failed in the latest attempt, or null. */
  error: unknown;
}

export interface AcceptedClimb {
  challengeId: string;
  userId: string;
  progress: ChallengeProgress;
}

export interface ChallengeSyncOptions {
  api: ApiClient;
  cachedApi: ApiClient;
  clock: Clock;
  keyValueStorage: KeyValueStorage;
  session: Session;
  userDatabase: Database;
}

/** Sends verified climbs to their challenges. It imports nothing from React Native. */
export class ChallengeSync {
  readonly store = createStore<SyncState>(() => ({ items: [], error: null }));
  private readonly enqueueTask = createTaskQueue();
  /** Null unless started. */
  private onAccepted: ((climb: AcceptedClimb) => void) | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryCount = 0;

  constructor(private readonly options: ChallengeSyncOptions) {}

  /** Syncs now, whenever the account changes, and with backoff while items are pending. */
  startSyncing(onAccepted: (climb: AcceptedClimb) => void): Unsubscribe {
    this.onAccepted = onAccepted;
    const unsubscribe = this.options.session.store.subscribe(({ user }, { user: previousUser }) => {
      if (user?.id === previousUser?.id) return;
      if (previousUser) this.recordSignOut(previousUser.id);
      void this.syncClimbs();
    });
    void this.syncClimbs();

    return () => {
      this.onAccepted = null;
      clearTimeout(this.retryTimer);
      unsubscribe();
    };
  }

  /** Rebuilds the queue and sends the signed-in user's items. Failures go to `store`. */
  syncClimbs(): Promise<void> {
    return this.enqueueTask(async () => {
      try {
        await this.rebuildQueue();
        this.store.setState({ error: await this.sendPendingItems() });
      } catch (error) {
        this.store.setState({ error });
      }
      this.scheduleRetry();
    });
  }

  /** Removes a refused item. Its climb stays in the summit log. */
  dismissItem(id: string): Promise<void> {
    return this.enqueueTask(() => this.settleItem(id));
  }

  private recordSignOut(userId: string): void {
    const { clock, userDatabase } = this.options;
    insertSignOut(userDatabase, userId, clock.now()).catch((error: unknown) =>
      console.warn(`Failed to record the sign-out of user ${userId}`, error),
    );
  }

  private async rebuildQueue(): Promise<void> {
    const { keyValueStorage, session, userDatabase } = this.options;
    await assignClimbOwners(userDatabase, session.getUser()?.id ?? null);
    const climbs = await listUnsyncedClimbs(userDatabase);
    const list = climbs.length > 0 ? await this.readChallengeList() : null;
    await this.saveItems(buildQueue(climbs, await readStoredQueue(keyValueStorage), list));
  }

  /** Resolves to null when the list is neither stored nor reachable. */
  private readChallengeList(): Promise<ChallengeList | null> {
    return listChallenges({ client: this.options.cachedApi }).then(
      (response) => ({ challenges: response.data, fetchedAt: getFetchedAt(response) }),
      () => null,
    );
  }

  /** Resolves to the last failure, or null. */
  private async sendPendingItems(): Promise<unknown> {
    let lastError: unknown = null;
    for (const item of this.listPendingItems()) {
      try {
        await this.sendItem(item);
      } catch (error) {
        if (await this.saveRefusal(item.id, error)) continue;
        lastError = error;
        // A 5xx can be specific to one item. Any other failure would repeat for the rest.
        if (getErrorCause(error) !== "server") break;
      }
    }
    return lastError;
  }

  private async sendItem(item: QueueItem): Promise<void> {
    const { api, session } = this.options;
    const { id, activityId, challengeId, climbedAt, peakId, userId } = item;
    if (challengeId === null || userId === null) return;

    const { data: progress } = await submitChallengeProgress({
      client: api,
      path: { id: challengeId },
      body: { peakId, activityId, climbedAt, verified: true },
      // The account can have changed while an earlier item was being sent.
      auth: () => {
        if (session.getUser()?.id !== userId) throw new SignInRequiredError();
        return session.getAccessToken();
      },
    });
    this.onAccepted?.({ challengeId, userId, progress });
    await this.settleItem(id);
  }

  /** Resolves to false, changing nothing, when `error` is no permanent refusal. */
  private async saveRefusal(id: string, error: unknown): Promise<boolean> {
    const refusal = getRefusal(error);
    if (!refusal) return false;
    const { items } = this.store.getState();
    await this.saveItems(items.map((item) => (item.id === id ? { ...item, refusal } : item)));
    return true;
  }

  private async settleItem(id: string): Promise<void> {
    await markClimbSettled(this.options.userDatabase, id);
    await this.saveItems(this.store.getState().items.filter((item) => item.id !== id));
  }

  private async saveItems(items: QueueItem[]): Promise<void> {
    this.store.setState({ items });
    await this.options.keyValueStorage.setItem(QUEUE_STORAGE_KEY, JSON.stringify(items));
  }

  private listPendingItems(): QueueItem[] {
    const userId = this.options.session.getUser()?.id;
    return this.store.getState().items.filter((item) => item.userId === userId && !item.refusal);
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    if (!this.onAccepted || this.listPendingItems().length === 0) {
      this.retryCount = 0;
      return;
    }
    this.retryTimer = setTimeout(() => void this.syncClimbs(), getRetryDelayMs(this.retryCount++));
  }
}
