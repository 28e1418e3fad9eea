import { parseFocalLength35mm } from "./exifFocalLength";

describe("parseFocalLength35mm", () => {
  it.each([
    [{ FocalLengthIn35mmFilm: 23 }, 23],
    [{ FocalLenIn35mmFilm: 24 }, 24],
    [{ FocalLengthIn35mmFilm: 0 }, 26],
    [{}, 26],
    [undefined, 26],
  ])("reads %j as %d mm", (exif, expected) => {
    expect(parseFocalLength35mm(exif)).toBe(expected);
  });
});
