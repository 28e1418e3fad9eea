import { buildCamera, buildMapState } from "@toposcope/map/testing";

import { createMapConnection } from "./mapConnection";

const createPage = () => ({ request: jest.fn().mockResolvedValue(undefined) });

describe("createMapConnection", () => {
  it("sends only the fields whose values changed", async () => {
    const connection = createMapConnection(buildCamera());
    const page = createPage();
    await connection.startPage(page, buildMapState());

    connection.sendState({ ...buildMapState(), is3d: false });

    expect(page.request).toHaveBeenLastCalledWith("updateState", { is3d: false });
  });

  it("runs a command that was sent before the page was ready", async () => {
    const connection = createMapConnection(buildCamera());
    const page = createPage();

    connection.handle.easeTo({ zoom: 14 });
    await connection.startPage(page, buildMapState());

    expect(page.request).toHaveBeenLastCalledWith("moveCamera", { zoom: 14 });
  });

  it("starts a reloaded page with the whole state and the latest camera", async () => {
    const connection = createMapConnection(buildCamera());
    await connection.startPage(createPage(), buildMapState());
    connection.snapshotStore.setState({ camera: buildCamera({ zoom: 9 }) });
    connection.stopPage();
    const page = createPage();

    await connection.startPage(page, buildMapState());

    expect(page.request.mock.calls).toEqual([
      ["start", { state: buildMapState(), camera: buildCamera({ zoom: 9 }) }],
    ]);
  });
});
