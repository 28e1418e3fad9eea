import { getAccount, getCoverage } from "@toposcope/shared/api";

import { buildServices } from "../../testing/buildServices";
import { buildAccessToken, TEST_USER } from "../../testing/buildSession";
import { createFakeServer, type FakeServer } from "../../testing/fakeServer";
import type { Services } from "../services/services";
import { openAppData, type AppData } from "./appData";
import { SignInRequiredError } from "./session";
import { REFRESH_TOKEN_KEY } from "./sessionKeys";

const UNAUTHORIZED = { status: 401, body: { code: "unauthorized", message: "" } };
// The test clock stands at 12:00.
const EXPIRED_TOKEN = buildAccessToken("2027-01-15T11:59:00Z");
const REVOKED_TOKEN = buildAccessToken("2027-01-15T12:10:00Z");
const VALID_TOKEN = buildAccessToken("2027-01-15T12:15:00Z");

let server: FakeServer;
let services: Services;
let appData: AppData;

function signIn(accessToken: string, user = TEST_USER) {
  return appData.session.signIn({ accessToken, refreshToken: "first", user, isNewUser: false });
}

const requestAccount = () => getAccount({ client: appData.api });

beforeEach(async () => {
  server = createFakeServer({
    "GET /account": ({ headers }) =>
      headers.Authorization === `Bearer ${VALID_TOKEN}` ? { body: TEST_USER } : UNAUTHORIZED,
    "POST /auth/refresh": { body: { accessToken: VALID_TOKEN, refreshToken: "second" } },
  });
  services = buildServices({ httpAdapter: server.adapter });
  appData = await openAppData(services);
});

afterEach(() => appData.close());

it("sends no request for an account operation while signed out", async () => {
  await expect(requestAccount()).rejects.toThrow(SignInRequiredError);

  expect(server.requests).toEqual([]);
});

it("sends no token with a public operation", async () => {
  server.handlers["GET /coverage"] = ({ headers }) => ({ body: [headers.has("Authorization")] });
  await signIn(VALID_TOKEN);

  expect((await getCoverage({ client: appData.api })).data).toEqual([false]);
});

it("rotates the tokens before sending an expired one", async () => {
  await signIn(EXPIRED_TOKEN);

  await requestAccount();

  expect(server.requests).toEqual(["POST /auth/refresh", "GET /account"]);
  expect(await services.secureStorage.getItem(REFRESH_TOKEN_KEY)).toBe("second");
});

it("refreshes once for all requests that get a 401", async () => {
  await signIn(REVOKED_TOKEN);

  await Promise.all([requestAccount(), requestAccount(), requestAccount()]);

  expect(server.requests.filter((request) => request === "POST /auth/refresh")).toHaveLength(1);
});

it.each(["POST /auth/refresh", "GET /account"])(
  "asks for sign-in when %s keeps answering 401",
  async (request) => {
    server.handlers[request] = UNAUTHORIZED;
    await signIn(REVOKED_TOKEN);

    await expect(requestAccount()).rejects.toThrow(SignInRequiredError);

    expect(appData.session.store.getState()).toEqual({ user: null, expiredEmail: TEST_USER.email });
  },
);

it.each([
  ["there is no connection", () => (server.isReachable = false)],
  ["the server fails", () => (server.handlers["POST /auth/refresh"] = { status: 500 })],
  ["a proxy answers 401", () => (server.handlers["POST /auth/refresh"] = { status: 401 })],
  [
    "the keychain is locked",
    () => jest.spyOn(services.secureStorage, "getItem").mockRejectedValue(new Error("Locked")),
  ],
])("stays signed in when %s", async (_cause, causeFailure) => {
  await signIn(EXPIRED_TOKEN);
  causeFailure();

  await expect(requestAccount()).rejects.not.toThrow(SignInRequiredError);

  expect(appData.session.getUser()).toEqual(TEST_USER);
});

it("restores the user after a restart while the keychain is locked", async () => {
  await signIn(VALID_TOKEN);
  jest.spyOn(services.secureStorage, "getItem").mockRejectedValue(new Error("Locked"));
  await appData.close();

  appData = await openAppData(services);

  expect(appData.session.getUser()).toEqual(TEST_USER);
});

it("stores no token from a refresh that finishes after sign-out", async () => {
  server.handlers["POST /auth/refresh"] = async () => {
    await appData.session.signOut();
    return { body: { accessToken: VALID_TOKEN, refreshToken: "second" } };
  };
  await signIn(EXPIRED_TOKEN);

  await expect(requestAccount()).rejects.toThrow(SignInRequiredError);

  expect(await services.secureStorage.getItem(REFRESH_TOKEN_KEY)).toBeNull();
});

it("does not repeat one user's request for the next user", async () => {
  server.handlers["GET /account"] = async () => {
    await signIn(VALID_TOKEN, { ...TEST_USER, id: "ben" });
    return UNAUTHORIZED;
  };
  await signIn(REVOKED_TOKEN);

  await expect(requestAccount()).rejects.toThrow(SignInRequiredError);

  expect(server.requests).toEqual(["GET /account"]);
});
