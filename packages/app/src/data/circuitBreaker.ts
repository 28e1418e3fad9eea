import { AxiosError, isAxiosError, type AxiosInstance } from "axios";

/** Long enough for a computation to finish with the tiles that it has. */
const OPEN_DURATION_MS = 5000;

/**
 * Keeps consecutive requests from each waiting for the timeout on a connection that carries no
 * data. It opens when a request times out and `http` received no response while it waited.
 */
export class CircuitBreaker {
  private responseCount = 0;
  private openedAtMs = -Infinity;

  constructor(http: AxiosInstance) {
    http.interceptors.response.use(
      (response) => {
        this.recordResponse();
        return response;
      },
      (error: unknown) => {
        if (isAxiosError(error) && error.response) this.recordResponse();
        throw error;
      },
    );
  }

  /** While the breaker is open, rejects with a timeout error and does not call `sendRequest`. */
  async runRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    // The difference is negative after the phone's clock has been set back.
    if (Math.abs(Date.now() - this.openedAtMs) < OPEN_DURATION_MS) {
      throw new AxiosError("Request not sent: the previous one timed out", AxiosError.ETIMEDOUT);
    }

    const initialResponseCount = this.responseCount;
    try {
      return await sendRequest();
    } catch (error) {
      const isTimeout = isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
      if (isTimeout && this.responseCount === initialResponseCount) this.openedAtMs = Date.now();
      throw error;
    }
  }

  allowRequests(): void {
    this.openedAtMs = -Infinity;
  }

  private recordResponse(): void {
    this.responseCount++;
    this.allowRequests();
  }
}
