import { getLocalDate, getLocalNoon } from "@toposcope/shared/schedule";
import { MINUTE_MS } from "@toposcope/shared/units";

import { expect, test } from "../fixtures";
import { listAreaCableCars, listAreaHuts, openBySearch } from "../helpers/details";
import { CABLE_CAR_NAME } from "../helpers/island";
import { skipMapRendering } from "../helpers/mapPage";

test.beforeEach(({ page }) => skipMapRendering(page));

test("acceptance check 10: a closed hut shows Closed, its update time and its season", async ({
  api,
  page,
  phone,
}) => {
  const hut = (await listAreaHuts(api)).find(({ isClosedByOperator }) => isClosedByOperator)!;
  await phone.launchApp();

  await openBySearch(page, hut.name);

  await expect(page.getByTestId("hut-status")).toContainText("Closed");
  await expect(page.getByTestId("hut-updated")).toHaveText(/^Updated .+, \d\d:\d\d$/);
  await expect(page.getByTestId("hut-season")).toContainText(
    /1 June – 31 October|1 December – 30 April/,
  );
});

test("a cable car marks its next departure in local time", async ({ api, page, phone }) => {
  const { name, timeZone } = (await listAreaCableCars(api)).find(
    (cableCar) => cableCar.name === CABLE_CAR_NAME,
  )!;
  const noon = getLocalNoon(getLocalDate(new Date(), timeZone), timeZone);
  await phone.launchApp({ simulator: { clockOffsetMs: noon.getTime() + MINUTE_MS - Date.now() } });

  await openBySearch(page, name);

  await expect(page.getByTestId("cable-car-next")).toHaveText(/^12:30 · in \d+\smin$/);
});
