import {
  endSession,
  refreshSession,
  type ApiClient,
  type SessionTokens,
  type SignInResult,
  type User,
} from "@toposcope/shared/api";
import { decodeJwt } from "jose/jwt/decode";
import { createStore } from "zustand/vanilla";

import type { Clock } from "../services/clock";
import type { KeyValueStorage } from "../services/keyValueStorage";
import { getApiErrorCode } from "./apiErrorCode";
import { REFRESH_TOKEN_KEY, USER_KEY } from "./sessionKeys";

/** An access token this close to its expiry could expire on the way to the server. */
const EXPIRY_MARGIN_MS = 30_000;

export class SignInRequiredError extends Error {
  constructor() {
    super("The operation needs a signed-in user");
  }
}

export interface SessionState {
  user: User | null;
  /** The address of a session that the server ended, until the user has been told. */
  expiredEmail: string | null;
}

export interface SessionOptions {
  /** A client that attaches no token. */
  client: ApiClient;
  clock: Clock;
  keyValueStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
}

/** The in-memory part of one sign-in. A refresh that outlives it must not affect the next one. */
interface Credentials {
  accessToken?: string;
  pendingRefresh?: Promise<string>;
}

/** The signed-in user and their tokens. Only the user or the server's refusal ends a session. */
export class Session {
  readonly store = createStore<SessionState>(() => ({ user: null, expiredEmail: null }));
  private credentials: Credentials = {};

  constructor(private readonly options: SessionOptions) {}

  getUser(): User | null {
    return this.store.getState().user;
  }

  /** Restores the user of the previous launch, without the network or the keychain. */
  async restoreUser(): Promise<void> {
    const storedUser = await this.options.keyValueStorage.getItem(USER_KEY);
    if (storedUser) this.store.setState({ user: JSON.parse(storedUser) as User });
  }

  async signIn({ accessToken, refreshToken, user }: SignInResult): Promise<void> {
    this.credentials = { accessToken };
    await this.options.secureStorage.setItem(REFRESH_TOKEN_KEY, refreshToken);
    await this.saveUser(user);
  }

  /** Ignores a `user` who has signed out since the request that returned them. */
  async updateUser(user: User): Promise<void> {
    if (user.id === this.getUser()?.id) await this.saveUser(user);
  }

  /** Also works offline: the server's session then expires unused, since its token is deleted. */
  async signOut(): Promise<void> {
    const { client, secureStorage } = this.options;
    const refreshToken = await secureStorage.getItem(REFRESH_TOKEN_KEY);
    await this.clearSession(null);
    if (refreshToken) void endSession({ client, body: { refreshToken }, throwOnError: false });
  }

  /** Ends a session that the server no longer accepts, so that the app asks for sign-in. */
  async expireSession(): Promise<void> {
    const user = this.getUser();
    if (user) await this.clearSession(user.email);
  }

  /**
   * Resolves to an unexpired access token other than `refusedToken`. Concurrent callers share one
   * refresh. Rejects with `SignInRequiredError` when there is no session.
   */
  async getAccessToken(refusedToken?: string): Promise<string> {
    const user = this.getUser();
    if (!user) throw new SignInRequiredError();
    // One user's request must not be repeated with the token of the next.
    if (refusedToken && decodeJwt(refusedToken).sub !== user.id) throw new SignInRequiredError();

    const { credentials } = this;
    const { accessToken } = credentials;
    if (accessToken && accessToken !== refusedToken && !this.isExpired(accessToken))
      return accessToken;

    credentials.pendingRefresh ??= this.refreshCredentials(credentials).finally(() => {
      credentials.pendingRefresh = undefined;
    });
    return credentials.pendingRefresh;
  }

  private async refreshCredentials(credentials: Credentials): Promise<string> {
    const tokens = await this.requestTokens();
    if (credentials !== this.credentials) throw new SignInRequiredError();
    if (!tokens) {
      await this.expireSession();
      throw new SignInRequiredError();
    }

    // If this write fails the stored token still works, because its successor is never used.
    await this.options.secureStorage.setItem(REFRESH_TOKEN_KEY, tokens.refreshToken);
    credentials.accessToken = tokens.accessToken;
    return tokens.accessToken;
  }

  /** Resolves to null when the session has ended, and rejects when that is unknown. */
  private async requestTokens(): Promise<SessionTokens | null> {
    const { client, secureStorage } = this.options;
    const refreshToken = await secureStorage.getItem(REFRESH_TOKEN_KEY);
    if (!refreshToken) return null;

    try {
      return (await refreshSession({ client, body: { refreshToken } })).data;
    } catch (error) {
      if (getApiErrorCode(error) === "unauthorized") return null;
      throw error;
    }
  }

  private isExpired(accessToken: string): boolean {
    const { exp: expiresAtS = 0 } = decodeJwt(accessToken);
    return expiresAtS * 1000 - EXPIRY_MARGIN_MS <= this.options.clock.now().getTime();
  }

  private async saveUser(user: User): Promise<void> {
    await this.options.keyValueStorage.setItem(USER_KEY, JSON.stringify(user));
    this.store.setState({ user, expiredEmail: null });
  }

  private async clearSession(expiredEmail: string | null): Promise<void> {
    this.credentials = {};
    this.store.setState({ user: null, expiredEmail });
    await this.options.keyValueStorage.removeItem(USER_KEY);
    await this.options.secureStorage.removeItem(REFRESH_TOKEN_KEY);
  }
}
