import type { AppData } from "@toposcope/app/src/data/appData";
import { syncEntitlement } from "@toposcope/shared/api";

import { buildPurchase, toReceipt } from "../billing/fakePurchases";
import { requestTestLogin } from "../testLogin";

const LOGIN = { username: "inspect", displayName: "Inspect" };

/** Signs `appData` in as a test user whom the development server treats as premium. */
export async function signInWithPremium({ api, session }: AppData): Promise<void> {
  await session.signIn(await requestTestLogin(api, LOGIN));
  const purchase = { ...buildPurchase("monthly", new Date()), fakePurchaseId: LOGIN.username };
  await syncEntitlement({ client: api, body: toReceipt(purchase) });
}
