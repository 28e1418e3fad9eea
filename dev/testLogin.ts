// The end-to-end tests and `inspect` import this file, so it must not depend on React Native.
import type { ApiClient, SignInResult } from "@toposcope/shared/api";

export interface TestLogin {
  /** Lower-case letters and digits. The account's address is `username@toposcope.test`. */
  username: string;
  displayName: string;
}

/** Starts a session without a mailed code. Only the development server has this operation. */
export async function requestTestLogin(client: ApiClient, login: TestLogin): Promise<SignInResult> {
  const response = await client.post<{ 200: SignInResult }, unknown, true>({
    url: "/dev/test-login",
    body: login,
    throwOnError: true,
  });
  return response.data;
}
