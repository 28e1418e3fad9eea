import dayjs from "dayjs";

/** Reserved on some file system, or significant in a file URL. */
const UNSAFE_CHARACTERS = /[\p{C}\s/\\:*?"<>|%#[\]{}^`]+/gu;
/** 60 code points of four bytes, the date and the extension fit a 255-byte file name. */
const MAX_STEM_LENGTH = 60;
const DEFAULT_STEM = "Toposcope";

/** Returns `name` and the local date as a portable file name: "Piz Palü 1 2 2027-01-15.gpx". */
export function buildDatedFileName(name: string, date: Date, extension: string): string {
  const safeName = name.replace(UNSAFE_CHARACTERS, " ").replace(/^[ .]+/, "");
  const stem = [...safeName].slice(0, MAX_STEM_LENGTH).join("").trimEnd();
  return `${stem || DEFAULT_STEM} ${dayjs(date).format("YYYY-MM-DD")}.${extension}`;
}
