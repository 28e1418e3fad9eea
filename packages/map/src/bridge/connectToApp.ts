import { createEndpoint } from "./endpoint";
import type { Endpoint } from "./messageEndpoint";
import type { MethodTable } from "./messages";
import type { TileMethods } from "./tileMethods";

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage: (text: string) => void };
  }
}

/**
 * Page side: serves `methods` to the app, and reports ready. The app sends nothing before that,
 * because a WebView does not queue messages.
 */
export function connectToApp<
  PageMethods extends MethodTable<PageMethods>,
  Event = never,
  AppMethods extends MethodTable<AppMethods> = TileMethods,
>(methods: PageMethods): Endpoint<AppMethods, Event> {
  const embedder = window.ReactNativeWebView ?? window.parent;
  const app = createEndpoint<PageMethods, AppMethods, Event>({
    methods,
    postMessage: (text) => embedder.postMessage(text),
  });

  // Android dispatches on `document` and iOS on `window`; the capture phase sees both.
  window.addEventListener(
    "message",
    ({ data }) => typeof data === "string" && app.receiveMessage(data),
    { capture: true },
  );
  app.reportReady();
  return app;
}
