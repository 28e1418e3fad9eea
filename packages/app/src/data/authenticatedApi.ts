import { createApiClient, type ApiClient } from "@toposcope/shared/api";
import { isAxiosError, type AxiosInstance, type InternalAxiosRequestConfig } from "axios";

import { getApiErrorCode } from "./apiErrorCode";
import { SignInRequiredError, type Session } from "./session";

const BEARER_PREFIX = "Bearer ";

interface AuthenticatedRequest extends InternalAxiosRequestConfig {
  isRepeated?: boolean;
}

/**
 * Creates a client that sends the access token with each operation that requires it. After a 401
 * it refreshes the token and repeats the request once.
 */
export function createAuthenticatedApi(http: AxiosInstance, session: Session): ApiClient {
  http.interceptors.response.use(undefined, async (error: unknown) => {
    const request = getUnauthorizedRequest(error);
    if (!request) throw error;
    if (!request.isRepeated) return repeatRequest(request);
    if (getApiErrorCode(error) !== "unauthorized") throw error;

    await session.expireSession();
    throw new SignInRequiredError();
  });

  async function repeatRequest(request: AuthenticatedRequest) {
    const refusedToken = String(request.headers.get("Authorization")).slice(BEARER_PREFIX.length);
    const accessToken = await session.getAccessToken(refusedToken);
    request.headers.setAuthorization(BEARER_PREFIX + accessToken);
    request.isRepeated = true;
    return http.request(request);
  }

  return createApiClient({ axios: http, auth: () => session.getAccessToken(), throwOnError: true });
}

function getUnauthorizedRequest(error: unknown): AuthenticatedRequest | undefined {
  if (!isAxiosError(error) || error.response?.status !== 401) return undefined;
  return error.config?.headers.has("Authorization") ? error.config : undefined;
}
