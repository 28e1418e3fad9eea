import { findStraightStretches } from "./straightStretches";

describe("findStraightStretches", () => {
  it("starts at the middle of a straight line", () => {
    const [first] = findStraightStretches(
      [
        { x: 0, y: 0 },
        { x: 110, y: 0 },
      ],
      20,
    );

    expect(first?.map(({ x }) => x)).toEqual([45, 55, 65]);
  });

  it("finds none around a right angle", () => {
    expect(
      findStraightStretches(
        [
          { x: 0, y: 0 },
          { x: 15, y: 0 },
          { x: 15, y: 15 },
        ],
        20,
      ),
    ).toEqual([]);
  });
});
