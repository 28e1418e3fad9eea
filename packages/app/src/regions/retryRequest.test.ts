import { createFakeServer, TEST_API_URL, type FakeReply } from "../../testing/fakeServer";
import { createHttpClient } from "../data/httpClient";
import { retryRequest } from "./retryRequest";

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

/** Returns the list to which the server appends each request. */
function startFailingRequest(reply: FakeReply, signal?: AbortSignal): string[] {
  const server = createFakeServer({ "GET /part": reply });
  const client = createHttpClient(TEST_API_URL, server.adapter);
  retryRequest(() => client.get("/part"), signal).catch(() => undefined);
  return server.requests;
}

it.each([
  [500, 4],
  [429, 4],
  [403, 1],
])("answers status %i with %i attempts", async (status, expectedCount) => {
  const requests = startFailingRequest({ status });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(requests).toHaveLength(expectedCount);
});

it("delays the retry by Retry-After", async () => {
  const requests = startFailingRequest({ status: 429, headers: { "retry-after": "20" } });

  await jest.advanceTimersByTimeAsync(21_000);

  expect(requests).toHaveLength(2);
});

it("sends no retry after signal aborts", async () => {
  const controller = new AbortController();
  const requests = startFailingRequest({ status: 500 }, controller.signal);
  await jest.advanceTimersByTimeAsync(500);

  controller.abort();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(requests).toHaveLength(1);
});
