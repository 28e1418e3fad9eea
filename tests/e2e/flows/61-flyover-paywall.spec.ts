import { expect, test } from "../fixtures";
import { buildShortGpx, openFlyover } from "../helpers/flyover";

for (const plan of ["free", "lifetime"] as const) {
  test(`exporting on the ${plan} plan opens the paywall`, async ({ api, page, phone }) => {
    await phone.launchApp({ path: "/activities", plan });
    await openFlyover(page, await buildShortGpx(api, "Town walk"));

    await page.getByTestId("flyover-export").click();

    await expect(page.getByTestId("paywall-screen")).toContainText("Share your flyover");
  });
}
