import { createEndpoint, type Endpoint } from "@toposcope/map/bridge";
import { AxiosError } from "axios";

import { getErrorCause, rethrowWithCauseCode } from "./errorCause";

/** Resolves to `error` as the other side of a bridge receives it. */
function sendAcrossBridge(error: Error): Promise<unknown> {
  const methods = { readTile: () => Promise.reject(error).catch(rethrowWithCauseCode) };
  const loopback: Endpoint<typeof methods, never> = createEndpoint({
    methods,
    postMessage: (text) => loopback.receiveMessage(text),
  });
  return loopback.request("readTile").catch((received: unknown) => received);
}

it.each([
  [AxiosError.ERR_NETWORK, "unreachable"],
  [AxiosError.ETIMEDOUT, "timeout"],
])("classifies %s as %s after it has crossed the page bridge", async (code, expectedCause) => {
  const error = await sendAcrossBridge(new AxiosError("Request failed", code));

  expect(getErrorCause(error)).toBe(expectedCause);
});

it("classifies an error with a code of another library as unknown", () => {
  expect(getErrorCause(Object.assign(new Error("No file"), { code: "ENOENT" }))).toBe("unknown");
});
