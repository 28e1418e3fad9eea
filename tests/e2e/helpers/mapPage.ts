import type { Page } from "@playwright/test";
import type { BridgeMessage } from "@toposcope/map/bridge";
import type { MapEvent } from "@toposcope/map/mapProtocol";

/** Without this event, the app's loading spinner repaints on every frame. */
const DRAWN_MESSAGE: BridgeMessage<MapEvent> = { type: "event", event: { type: "drawn" } };
const EMPTY_PAGE = `<script>parent.postMessage('${JSON.stringify(DRAWN_MESSAGE)}')</script>`;

/** Serves an empty map page, which spares the rendering in a test that needs only a map's controls. */
export async function skipMapRendering(page: Page): Promise<void> {
  await page.route(/\/map\.\w+\.html/, (route) =>
    route.fulfill({ contentType: "text/html", body: EMPTY_PAGE }),
  );
}
