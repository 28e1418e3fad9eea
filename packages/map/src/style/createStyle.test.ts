import type { MapLayers } from "../mapProtocol";
import { buildMapState } from "../testing";
import { createStyle } from "./createStyle";

function listLayerIds(layers: Partial<MapLayers>): string[] {
  return createStyle(buildMapState(layers)).layers.map(({ id }) => id);
}

describe("createStyle", () => {
  it.each([
    [false, ["pistes", "touring", "trails-hiking"]],
    [true, ["trails-hiking", "pistes", "touring"]],
  ])("with winter %p draws %j from the bottom up", (winter, expected) => {
    expect(listLayerIds({ winter }).filter((id) => expected.includes(id))).toEqual(expected);
  });

  it.each([
    ["trails", "trails-hiking"],
    ["pistes", "pistes"],
    ["touring", "touring"],
    ["steepness", "steepness"],
    ["snowDepth", "snow-depth"],
  ])("with %s off omits the layer %s", (name, layerId) => {
    expect(listLayerIds({})).toContain(layerId);
    expect(listLayerIds({ [name]: false })).not.toContain(layerId);
  });

  it("has layers only for the line styles in use", () => {
    const { layers } = createStyle({ ...buildMapState(), lines: [{ style: "route", points: [] }] });

    expect(layers.map(({ id }) => id).filter((id) => /^(lines|liveLines)-/.test(id))).toEqual([
      "lines-route-track-offTrail",
      "lines-route",
    ]);
  });
});
