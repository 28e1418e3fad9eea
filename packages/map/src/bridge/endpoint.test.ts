import { createEndpoint } from "./endpoint";
import type { Endpoint } from "./messageEndpoint";
import type { MethodTable } from "./messages";
import { createRemoteTileReader, createTileMethods } from "./tileMethods";

function connectEndpoints<Methods extends MethodTable<Methods>>(methods: Methods) {
  const onEvent = jest.fn<void, [string]>();
  const server: Endpoint<object, string> = createEndpoint({
    methods,
    postMessage: (text) => client.receiveMessage(text),
  });
  const client: Endpoint<Methods, string> = createEndpoint({
    methods: {},
    postMessage: server.receiveMessage,
    onEvent,
  });
  return { client, server, onEvent };
}

describe("createEndpoint", () => {
  it("matches responses to requests when they arrive out of order", async () => {
    const resolvers: ((result: string) => void)[] = [];
    const { client } = connectEndpoints({
      getName: () => new Promise<string>((resolve) => resolvers.push(resolve)),
    });

    const results = Promise.all([client.request("getName"), client.request("getName")]);
    resolvers[1]?.("second");
    resolvers[0]?.("first");

    expect(await results).toEqual(["first", "second"]);
  });

  it("rejects with the name and message of the error that the method threw", async () => {
    const { client } = connectEndpoints({
      setZoom: (zoom: number) => Promise.reject(new RangeError(`zoom ${zoom} exceeds 14`)),
    });

    await expect(client.request("setZoom", 15)).rejects.toMatchObject({
      name: "RangeError",
      message: "zoom 15 exceeds 14",
    });
  });

  it("rejects with the code of the error that the method threw", async () => {
    const error = Object.assign(new Error("Network Error"), { code: "unreachable" });
    const { client } = connectEndpoints({ getName: () => Promise.reject(error) });

    await expect(client.request("getName")).rejects.toMatchObject({ code: "unreachable" });
  });

  it("transfers consecutive values of several megabytes in both directions", async () => {
    const { client } = connectEndpoints({ echoText: (text: string) => text });
    const texts = ['🏔"'.repeat(500_000), "a".repeat(2_000_000)];

    const results = await Promise.all(texts.map((text) => client.request("echoText", text)));

    expect(results).toEqual(texts);
  });

  it("posts no message of 1 MB or more", () => {
    const byteCounts: number[] = [];
    const endpoint: Endpoint<object, string> = createEndpoint({
      methods: {},
      postMessage: (text) => byteCounts.push(new TextEncoder().encode(text).length),
    });

    endpoint.emitEvent("山".repeat(1_000_000));

    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });

  it("rejects a pending request when it closes", async () => {
    const { client } = connectEndpoints({ getName: () => new Promise(() => {}) });

    const result = client.request("getName");
    client.close();

    await expect(result).rejects.toMatchObject({ name: "BridgeClosedError" });
  });

  it("delivers an event", () => {
    const { server, onEvent } = connectEndpoints({});

    server.emitEvent("idle");

    expect(onEvent).toHaveBeenCalledWith("idle");
  });
});

describe("createRemoteTileReader", () => {
  it.each([[new Uint8Array([0, 127, 255])], [null]])("transfers the body %p", async (body) => {
    const { client } = connectEndpoints(createTileMethods(() => Promise.resolve(body)));

    expect(await createRemoteTileReader(client)("map", { z: 0, x: 0, y: 0 })).toEqual(body);
  });
});
