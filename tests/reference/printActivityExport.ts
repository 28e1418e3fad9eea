// A program, because Node reads its default locale only at start-up.
import { exportActivity } from "@toposcope/app/src/tracking/activityGpx";
import { openTrackingHarness } from "@toposcope/app/testing/trackingHarness";
import { buildTrack, TRACK_START } from "@toposcope/shared/testing";

/** Records two segments, and prints the locale and the exported file as JSON. */
async function printActivityExport(name: string): Promise<void> {
  const fixes = buildTrack([{ distanceM: 250, riseM: 33.3, durationS: 200, azimuthDeg: 30 }]);
  const harness = await openTrackingHarness(TRACK_START.t);
  await harness.startRecording();
  await harness.deliverFixes(fixes.slice(0, 100));
  await harness.recorder.pause();
  await harness.recorder.resume();
  await harness.deliverFixes(fixes.slice(100));

  const file = await exportActivity(harness.database, {
    ...(await harness.finishRecording()),
    name,
  });
  console.log(
    JSON.stringify({ ...file, locale: new Intl.NumberFormat().resolvedOptions().locale }),
  );
}

void printActivityExport(process.argv[2]!);
