import { isAxiosError } from "axios";

import { getErrorCause, type ErrorCause } from "../data/errorCause";

const RETRY_DELAYS_MS = [1000, 2000, 4000];
const MAX_RETRY_DELAY_MS = 30_000;
const RETRYABLE_CAUSES: ErrorCause[] = ["server", "rateLimited"];

/** Repeats a request after a 5xx or 429 response, with back-off, until `signal` aborts. */
export async function retryRequest<Response>(
  sendRequest: () => Promise<Response>,
  signal?: AbortSignal,
): Promise<Response> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!RETRYABLE_CAUSES.includes(getErrorCause(error))) throw error;
      await waitForDelay(Math.max(delayMs, getRetryAfterMs(error)), signal);
      if (signal?.aborted) throw error;
    }
  }
  return sendRequest();
}

function getRetryAfterMs(error: unknown): number {
  const retryAfterS = isAxiosError(error) && Number(error.response?.headers["retry-after"]);
  return retryAfterS ? Math.min(retryAfterS * 1000, MAX_RETRY_DELAY_MS) : 0;
}

/** Resolves early when `signal` aborts. */
function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  if (signal?.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const timerId = setTimeout(endDelay, delayMs);
    signal?.addEventListener("abort", endDelay);

    function endDelay() {
      clearTimeout(timerId);
      signal?.removeEventListener("abort", endDelay);
      resolve();
    }
  });
}
