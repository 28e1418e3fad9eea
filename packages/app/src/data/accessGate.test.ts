import type { Entitlement } from "@toposcope/shared/api";
import { FREE_ENTITLEMENT } from "@toposcope/shared/entitlement";

import { buildAccessToken, TEST_USER } from "../../testing/buildSession";
import { buildServices } from "../../testing/buildServices";
import { createFakeServer, type FakeServer } from "../../testing/fakeServer";
import { useEntitlementStore } from "../stores/entitlementStore";
import { useSnackbarStore } from "../stores/snackbarStore";
import { requestAccess, type GatedAction, type GatePath } from "./accessGate";
import { openAppData, type AppData } from "./appData";
import { recordStoreEntitlement, syncAccountEntitlement } from "./entitlementSync";

const PREMIUM: Entitlement = {
  ...FREE_ENTITLEMENT,
  tier: "premium",
  expiresAt: "2028-01-01T00:00:00Z",
};
const { clock } = buildServices();

let server: FakeServer;
let appData: AppData;

function buyPremium() {
  recordStoreEntitlement(
    { ...PREMIUM, receipts: [{ store: "apple", planId: "yearly", token: "a" }] },
    clock,
  );
}

function signIn() {
  const accessToken = buildAccessToken("2028-01-01T00:00:00Z");
  return appData.session.signIn({
    accessToken,
    refreshToken: "a",
    user: TEST_USER,
    isNewUser: false,
  });
}

/** `userActions` is what the user does on each screen before it closes. */
async function runGate(
  action: GatedAction,
  userActions: Partial<Record<GatePath, () => unknown>> = {},
) {
  const openedPaths: GatePath[] = [];
  async function openScreen(path: GatePath) {
    openedPaths.push(path);
    await userActions[path]?.();
    return true;
  }
  return { isAllowed: await requestAccess(action, { ...appData, clock, openScreen }), openedPaths };
}

beforeEach(async () => {
  useEntitlementStore.setState(useEntitlementStore.getInitialState());
  server = createFakeServer({
    "POST /entitlement/sync": { body: PREMIUM },
    "GET /entitlement": { body: PREMIUM },
  });
  appData = await openAppData(buildServices({ httpAdapter: server.adapter }));
});

afterEach(() => appData.close());

it("refuses when the paywall closes without a purchase", async () => {
  expect(await runGate({ feature: "offlineRegion" })).toEqual({
    isAllowed: false,
    openedPaths: ["/paywall"],
  });
});

it("needs no account for a limit of the phone", async () => {
  const result = await runGate(
    { feature: "saveRoute", savedRouteCount: 3 },
    { "/paywall": buyPremium },
  );

  expect(result).toEqual({ isAllowed: true, openedPaths: ["/paywall"] });
});

it("allows a download after the purchase, the sign-in and the receipt", async () => {
  const result = await runGate(
    { feature: "offlineRegion" },
    { "/paywall": buyPremium, "/sign-in": signIn },
  );

  expect(result).toEqual({ isAllowed: true, openedPaths: ["/paywall", "/sign-in"] });
  expect(server.requests).toContain("POST /entitlement/sync");
});

it("explains a purchase that belongs to another account", async () => {
  server.handlers["POST /entitlement/sync"] = { status: 409, body: { code: "purchase_owned" } };
  server.handlers["GET /entitlement"] = { body: FREE_ENTITLEMENT };
  buyPremium();

  const { isAllowed } = await runGate({ feature: "offlineRegion" }, { "/sign-in": signIn });

  expect(isAllowed).toBe(false);
  expect(useSnackbarStore.getState().content?.message).toContain("another Toposcope account");
});

it("lets an export queue while offline", async () => {
  buyPremium();
  await signIn();
  server.isReachable = false;

  expect(await runGate({ feature: "flyoverExport" })).toEqual({ isAllowed: true, openedPaths: [] });
});

it("counts a plan from another phone only while its account is signed in", async () => {
  await signIn();
  await syncAccountEntitlement(appData, clock);
  expect((await runGate({ feature: "distantMap" })).isAllowed).toBe(true);

  await appData.session.signOut();

  expect((await runGate({ feature: "distantMap" })).isAllowed).toBe(false);
});
