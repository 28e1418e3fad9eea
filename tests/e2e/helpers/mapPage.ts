import type { Page } from "@playwright/test";

/** Serves an empty map page, which spares the rendering in a test that needs only a map's controls. */
export async function skipMapRendering(page: Page): Promise<void> {
  await page.route(/\/map\.\w+\.html/, (route) =>
    route.fulfill({ contentType: "text/html", body: "" }),
  );
}
