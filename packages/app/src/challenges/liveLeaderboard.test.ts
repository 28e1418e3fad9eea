import type { Unsubscribe } from "../services/unsubscribe";
import { watchLeaderboard } from "./liveLeaderboard";

let sockets: FakeSocket[];

class FakeSocket {
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;
  close = jest.fn(() => this.onclose?.());

  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {
    sockets.push(this);
  }
}

const onLeaderboard = jest.fn();

function startWatching(): Unsubscribe {
  return watchLeaderboard({
    apiUrl: "https://api.test",
    challengeId: "2027-01",
    getAccessToken: () => Promise.resolve(`token-${sockets.length + 1}`),
    onLeaderboard,
    onDisconnect: jest.fn(),
  });
}

beforeEach(() => {
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

it("sends the token as a subprotocol and not in the URL", async () => {
  startWatching();
  await jest.runAllTimersAsync();

  expect(sockets).toMatchObject([
    { url: "wss://api.test/challenges/2027-01/live", protocols: ["bearer", "token-1"] },
  ]);
});

it("passes each message to onLeaderboard", async () => {
  startWatching();
  await jest.runAllTimersAsync();

  sockets[0]?.onmessage?.({ data: '{"participantCount":3}' });

  expect(onLeaderboard).toHaveBeenCalledWith({ participantCount: 3 });
});

it("reconnects with a new token after the server closes the socket", async () => {
  startWatching();
  await jest.runAllTimersAsync();

  sockets[0]?.onclose?.();
  await jest.runAllTimersAsync();

  expect(sockets[1]?.protocols).toEqual(["bearer", "token-2"]);
});

it("closes without reconnecting when stopped", async () => {
  const stopWatching = startWatching();
  await jest.runAllTimersAsync();

  stopWatching();
  await jest.runAllTimersAsync();

  expect(sockets[0]?.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});

it("opens no socket when stopped before the token arrives", async () => {
  const stopWatching = startWatching();

  stopWatching();
  await jest.runAllTimersAsync();

  expect(sockets).toEqual([]);
});
