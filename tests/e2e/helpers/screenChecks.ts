import { expect, type Page } from "@playwright/test";

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ["button", "checkbox", "link", "radio", "slider", "switch", "tab", "textbox"];
/** A peak label, a sheet's handle and a switch in a row also take touches beyond their element. */
const EXEMPT_SELECTOR =
  "[data-testid^=finder-label], [aria-label^=Bottom], [role=switch], [readonly]";

function listSmallControls(page: Page): Promise<string[]> {
  return page
    .locator(`:is(input, ${CONTROL_ROLES.map((role) => `[role=${role}]`).join()})`)
    .and(page.locator(`:not(${EXEMPT_SELECTOR}):visible`))
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(({ ariaLabel, innerText, offsetWidth, offsetHeight }) => {
            return `${ariaLabel ?? innerText}: ${offsetWidth} × ${offsetHeight}`;
          }),
      MIN_TARGET_SIZE,
    );
}

/** Reports small or unnamed controls and raw values, without ending the test. */
export async function checkScreen(page: Page, name: string): Promise<void> {
  const lines = (await page.locator("body").ariaSnapshot()).split("\n");
  const listLines = (pattern: RegExp) => lines.filter((line) => pattern.test(line));
  const unnamedControlPattern = new RegExp(`- (${CONTROL_ROLES.join("|")})($|:| \\[)`);

  expect.soft(await listSmallControls(page), `small controls in ${name}`).toEqual([]);
  expect.soft(listLines(unnamedControlPattern), `unnamed controls in ${name}`).toEqual([]);
  expect.soft(listLines(/\b(null|NaN|undefined)\b|\{\{/), `raw values in ${name}`).toEqual([]);
}
