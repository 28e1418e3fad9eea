import { BridgeClosedError, type MethodTable, type SendRequest } from "@toposcope/map/bridge";

/** Bounds the restarts that a request can cause if it is what terminates the page. */
const MAX_ATTEMPT_COUNT = 3;

/** The part of `usePage`'s result that a client follows. */
export interface PageState<Methods extends MethodTable<Methods>> {
  page: { request: SendRequest<Methods> } | null;
  hasFailed: boolean;
  reload: () => void;
}

/** Sends requests to a page once it is ready, and again when it restarts before responding. */
export class PageClient<Methods extends MethodTable<Methods>> {
  private state: PageState<Methods> | null = null;
  private stateListeners: (() => void)[] = [];

  setState(state: PageState<Methods>): void {
    this.state = state;
    for (const listener of this.stateListeners.splice(0)) listener();
  }

  /** Returns a function that calls one method of the page. */
  bindMethod<Name extends keyof Methods & string>(method: Name) {
    return (...params: Parameters<Methods[Name]>) =>
      this.sendWithRetry(method, (request) => request(method, ...params));
  }

  private async sendWithRetry<Result>(
    method: string,
    send: (request: SendRequest<Methods>) => Promise<Result>,
  ): Promise<Result> {
    if (this.state?.hasFailed) {
      this.state = { ...this.state, hasFailed: false };
      this.state.reload();
    }

    let attemptCount = 0;
    while (attemptCount < MAX_ATTEMPT_COUNT && !this.state?.hasFailed) {
      const { state } = this;
      try {
        if (state?.page) return await send(state.page.request);
      } catch (error) {
        if (!(error instanceof BridgeClosedError)) throw error;
        attemptCount++;
      }
      if (this.state === state)
        await new Promise<void>((resolve) => this.stateListeners.push(resolve));
    }
    throw new Error(`The page terminated repeatedly before responding to method "${method}".`);
  }
}
