import { buildTrack } from "@toposcope/shared/testing";

import { EMPTY_LIVE_TRACK, extendLiveTrack } from "./liveTrack";

let track = EMPTY_LIVE_TRACK;
const versions = buildTrack([{ distanceM: 3000, durationS: 2000 }]).map(
  (fix) => (track = extendLiveTrack(track, [fix])),
);

it("changes the completed lines twice in 2,000 fixes", () => {
  expect(new Set(versions.map(({ completedLines }) => completedLines)).size).toBe(3);
});

it("starts the tail at the end of the completed lines", () => {
  expect(track.tail[0]).toMatchObject(track.completedLines.at(-1)!.at(-1)!);
});
