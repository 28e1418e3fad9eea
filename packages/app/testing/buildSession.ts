import type { User } from "@toposcope/shared/api";

export const TEST_USER: User = { id: "anna", email: "anna@example.org", displayName: "Anna" };

/** An access token of `TEST_USER`. The app reads its claims and checks no signature. */
export function buildAccessToken(expiresAt: string): string {
  const claims = JSON.stringify({ sub: TEST_USER.id, exp: Date.parse(expiresAt) / 1000 });
  return `header.${Buffer.from(claims).toString("base64url")}.signature`;
}
