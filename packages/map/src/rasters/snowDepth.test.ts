import { paintSnowDepth } from "./snowDepth";

function buildSnowTile(depthCm: number | null) {
  return {
    tile: "10/0/0",
    date: "2027-01-09",
    size: 2,
    depthCm: [depthCm, depthCm, depthCm, depthCm],
  };
}

describe("paintSnowDepth", () => {
  it.each([
    [0, [165, 243, 252, 0]],
    [100, [37, 99, 235, 140]],
    [900, [162, 28, 175, 140]],
    [null, [107, 114, 128, 76]],
  ])("paints depthCm %p as %j", async (depthCm, expected) => {
    const readSnowTile = () => Promise.resolve(buildSnowTile(depthCm));

    const { data } = await paintSnowDepth(readSnowTile, { z: 10, x: 0, y: 0 });

    expect([...data.subarray(0, 4)]).toEqual(expected);
  });

  it("draws the north-east quadrant of a zoom 9 tile from the north-east snow tile", async () => {
    const { data } = await paintSnowDepth(
      ({ x, y }) => Promise.resolve(x === 1 && y === 0 ? buildSnowTile(100) : null),
      { z: 9, x: 0, y: 0 },
    );

    expect([...data.subarray(255 * 4, 256 * 4)]).toEqual([37, 99, 235, 140]);
  });
});
