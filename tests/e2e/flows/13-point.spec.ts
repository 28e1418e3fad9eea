import { getCoverage } from "@toposcope/shared/api";
import { getDestination } from "@toposcope/shared/geo";

import { expect, test } from "../fixtures";
import { FLAT_MAP_STORES, longPressMapPoint } from "../helpers/map";

test("a long press shows the terrain and the forecast at that point", async ({
  api,
  page,
  phone,
}) => {
  const { data: coverage } = await getCoverage({ client: api });
  const flank = getDestination(coverage!.firstView!, 0, 600);
  await phone.launchApp({ stores: FLAT_MAP_STORES });

  await longPressMapPoint(page, flank, page.getByTestId("point-sheet"));

  await expect(page.getByTestId("point-elevation")).toHaveText(/^[23],\d{3}\s*m$/);
  await expect(page.getByTestId("point-slope")).toHaveText(/^\d+°$/);
  await expect(page.getByTestId("point-aspect")).toHaveText(/^[NESW]{1,2}$/);
  await expect(page.getByTestId("forecast-day").first()).toContainText("Today");
});
