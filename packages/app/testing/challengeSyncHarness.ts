import type { ProgressSubmission } from "@toposcope/shared/api";
import { decodeJwt } from "jose/jwt/decode";
import { UnsecuredJWT } from "jose/jwt/unsecured";

import { ChallengeSync } from "../src/challenges/challengeSync";
import { openAppData } from "../src/data/appData";
import { insertClimb, type ClimbedPeak } from "../src/db/user/climbs";
import { buildChallenge } from "./buildChallenge";
import { buildClimb } from "./buildClimb";
import { buildServices } from "./buildServices";
import { createFakeServer, type FakeReply } from "./fakeServer";

export type ChallengeSyncHarness = Awaited<ReturnType<typeof createChallengeSyncHarness>>;

export function buildTokens(userId: string) {
  const token = new UnsecuredJWT({ sub: userId }).setExpirationTime(new Date("2100-01-01"));
  return { accessToken: token.encode(), refreshToken: userId };
}

/** A launched, signed-out app on 15 January 2027, whose server has that month's challenge. */
export async function createChallengeSyncHarness() {
  /** Returns the reply to a submission, or nothing to accept it. */
  const interceptSubmission = jest.fn<Promise<FakeReply | void>, []>();
  const acceptedSubmissions: (ProgressSubmission & { userId?: string })[] = [];
  const server = createFakeServer({
    "GET /challenges": { body: [buildChallenge()] },
    "POST /challenges/2027-01/progress": async ({ data, headers }) => {
      const reply = await interceptSubmission();
      if (reply) return reply;
      const userId = decodeJwt(String(headers.get("Authorization")).replace("Bearer ", "")).sub;
      const submission = JSON.parse(String(data)) as ProgressSubmission;
      return { body: { count: acceptedSubmissions.push({ ...submission, userId }), climbs: [] } };
    },
  });
  const clock = { now: () => new Date("2027-01-15T12:00:00Z") };
  const services = buildServices({ clock, httpAdapter: server.adapter });
  const appData = await openAppData(services);
  const onAccepted = jest.fn();
  let sync = appData.challengeSync;
  let stopSyncing = sync.startSyncing(onAccepted);
  await sync.syncClimbs();

  return {
    acceptedSubmissions,
    appData,
    interceptSubmission,
    onAccepted,
    server,
    storage: services.keyValueStorage,
    getState: () => sync.store.getState(),
    syncClimbs: () => sync.syncClimbs(),
    dismissItem: (id: string) => sync.dismissItem(id),
    setTime(time: string) {
      clock.now = () => new Date(time);
    },
    /** Stores a verified climb of osm-node-`peakNumber` at the current time. */
    addClimb(peakNumber: number, fields: Partial<ClimbedPeak> = {}) {
      const climb = buildClimb({
        id: `climb-${peakNumber}`,
        peakId: `osm-node-${peakNumber}`,
        activityId: "activity-1",
        climbedAt: clock.now().toISOString(),
        verified: true,
        ...fields,
      });
      return insertClimb(appData.userDatabase, climb);
    },
    async signIn(userId: string) {
      const user = { id: userId, email: `${userId}@example.org`, displayName: userId };
      await appData.session.signIn({ ...buildTokens(userId), user, isNewUser: false });
    },
    restartApp() {
      stopSyncing();
      sync = new ChallengeSync({ ...services, ...appData });
      stopSyncing = sync.startSyncing(onAccepted);
      return sync.syncClimbs();
    },
    async close() {
      stopSyncing();
      await sync.syncClimbs();
      await appData.close();
    },
  };
}
