import { expect, test } from "../fixtures";

test("acceptance check 1: a fresh install has no activity", async ({ page, phone }) => {
  await phone.launchApp({ path: "/activities" });

  await expect(page.getByText("Record your first activity")).toBeVisible();
  await expect(page.getByTestId(/^activity-item-/)).toHaveCount(0);
});
