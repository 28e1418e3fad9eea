import { expect, test } from "../fixtures";
import { captureScreen } from "../helpers/screenshot";

test("start-up failure", async ({ page, phone }) => {
  await phone.launchApp({ simulator: { apiUrl: "" } });

  await expect(page.getByText("Toposcope could not start")).toBeVisible();
  await captureScreen(page, "startup-failure");
});

test("unknown link", async ({ page, phone }) => {
  await phone.launchApp({ path: "/unknown" });

  await expect(page.getByText("Off the map")).toBeVisible();
  await captureScreen(page, "unknown-link");
});
