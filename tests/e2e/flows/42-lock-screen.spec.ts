import { buildTrack } from "@toposcope/shared/testing";

import { expect, test } from "../fixtures";
import { deliverFixes, getBackgroundState, launchRecording } from "../helpers/tracking";

test("acceptance check 11: the lock screen updates within 30 s", async ({ page, phone }) => {
  await launchRecording(page, phone);
  await page.evaluate(() => {
    Object.defineProperty(document, "visibilityState", { value: "hidden" });
    document.dispatchEvent(new Event("visibilitychange"));
  });

  const titles = new Set<string>();
  for (const fix of buildTrack([{ distanceM: 120, durationS: 80 }], { intervalS: 10 })) {
    await deliverFixes(page, [fix]);
    const { title, shownAtMs } = (await getBackgroundState(page)).statusNotification!;
    expect(fix.t - shownAtMs).toBeLessThanOrEqual(30_000);
    titles.add(title);
  }

  expect([...titles]).toEqual([
    "Recording · 0.00\u00a0km · 0\u00a0min",
    "Recording · 0.03\u00a0km · 0\u00a0min",
    "Recording · 0.06\u00a0km · 1\u00a0min",
    "Recording · 0.09\u00a0km · 1\u00a0min",
    "Recording · 0.12\u00a0km · 1\u00a0min",
  ]);
});
