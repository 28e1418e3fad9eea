import { REFRESH_TOKEN_KEY } from "@toposcope/app/src/data/sessionKeys";
import { requestSignInCode, verifySignInCode } from "@toposcope/shared/api";

import { expect, test } from "../fixtures";
import { createEmail, getWrongCode, readMailedCode, requestCode } from "../helpers/account";

test("a mailed code signs a new user in until they sign out", async ({ page, phone }) => {
  const email = createEmail();
  await phone.launchApp({ path: "/settings" });

  await page.getByTestId("settings-sign-in").click();
  await requestCode(page, email.toUpperCase());
  await page.getByTestId("sign-in-code").fill(getWrongCode(email));
  await expect(page.getByText("You have 4 tries left")).toBeVisible();
  await page.getByTestId("sign-in-code").fill(`Your code is ${readMailedCode(email)}`);
  await page.getByTestId("display-name").fill("Anna Berg");
  await page.getByTestId("sign-in-save-name").click();
  await expect(page.getByTestId("settings-profile")).toContainText(`Anna Berg${email}`);

  await page.getByTestId("settings-sign-out").click();
  await page.getByTestId("dialog-confirm").click();
  await expect(page.getByText("You are signed out")).toBeVisible();
  expect(await page.evaluate((key) => localStorage.getItem(key), REFRESH_TOKEN_KEY)).toBeNull();
});

test("deleting the account removes it from the server", async ({ api, page, phone }) => {
  await phone.launchApp({ path: "/settings", signedInAs: "Anna" });
  const email = await page.getByText("@toposcope.test").innerText();

  await page.getByTestId("settings-delete-account").click();
  await page.getByTestId("dialog-confirm").click();

  await expect(page.getByText("Not signed in")).toBeVisible();
  await requestSignInCode({ client: api, body: { email } });
  const { data } = await verifySignInCode({
    client: api,
    body: { email, code: readMailedCode(email) },
  });
  expect(data.isNewUser).toBe(true);
});
