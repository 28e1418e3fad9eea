import { getTileAt, getTileBbox, listTilesAround, listTilesInBbox } from ".";

it("returns the tile that contains a point", () => {
  expect(getTileAt({ lat: 47.3128, lon: 11.3863 }, 9)).toEqual({ z: 9, x: 272, y: 179 });
});

it("returns the bbox of a tile", () => {
  expect(getTileBbox({ z: 2, x: 2, y: 1 })).toEqual([0, 0, 90, expect.closeTo(66.513, 2)]);
});

it("lists the tiles on both sides of the antimeridian", () => {
  expect(listTilesInBbox([179, 1, -179, 2], 3)).toEqual([
    { z: 3, x: 7, y: 3 },
    { z: 3, x: 0, y: 3 },
  ]);
});

it("lists each tile of the whole world once", () => {
  expect(listTilesInBbox([-180, -90, 180, 90], 2)).toHaveLength(16);
});

it("lists a tile that two points share once", () => {
  const points = [
    { lat: 47.3, lon: 11.4 },
    { lat: 47.31, lon: 11.41 },
  ];

  expect(listTilesAround(points, 100, 9)).toEqual([{ z: 9, x: 272, y: 179 }]);
});
