/** Everything that crosses a bridge. */
export type BridgeMessage<Event> =
  | { type: "ready" }
  | { type: "event"; event: Event }
  | { type: "request"; id: number; method: string; params: unknown }
  | { type: "response"; id: number; result: unknown }
  | { type: "error"; id: number; name: string; message: string; code?: unknown };

/** The methods that one side serves. Each takes at most one value and returns one. */
export type MethodTable<Methods> = { [Name in keyof Methods]: (params: never) => unknown };

/** Calls a method of the other side. A thrown error keeps its `name`, `message` and `code`. */
export type SendRequest<Methods extends MethodTable<Methods>> = <
  Name extends keyof Methods & string,
>(
  method: Name,
  ...params: Parameters<Methods[Name]>
) => Promise<Awaited<ReturnType<Methods[Name]>>>;
