import { buildTrack, TRACK_START } from "@toposcope/shared/testing";

import { expect, test } from "../fixtures";
import { skipMapRendering } from "../helpers/mapPage";
import { buildGpxText, importRoute } from "../helpers/routes";
import { deliverFixes, getBackgroundState, startRecording } from "../helpers/tracking";

const ROUTE = buildTrack([{ distanceM: 1000, durationS: 1000 }], { intervalS: 20 });

test("following a route gives directions and an off-route alert", async ({ page, phone }) => {
  const guidance = page.getByTestId("track-guidance");
  const detour = { azimuthDeg: 90, distanceM: 100, durationS: 100 };
  await skipMapRendering(page);
  await phone.launchApp({ path: "/activities" });
  await importRoute(page, buildGpxText("Valley path", ROUTE));
  await page.getByTestId("route-start").click();
  await startRecording(page, TRACK_START.t);

  await deliverFixes(page, ROUTE.slice(0, 24));
  await expect(guidance).toContainText("540 m to the finish");
  expect((await getBackgroundState(page)).statusNotification?.body).toBe(
    "540\u00a0m to the finish",
  );

  await deliverFixes(page, buildTrack([detour], { start: ROUTE[23], intervalS: 20 }));
  await expect(guidance).toContainText("You are off route");
  expect((await getBackgroundState(page)).alertNotification?.body).toBe("Route is 100\u00a0m W");
});
