// Must be first: it enables Fast Refresh in a browser.
import "@expo/metro-runtime";

import { AppRoot } from "@toposcope/app/src/AppRoot";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { createBrowserServices } from "./browser/browserServices";
import { isDesktopWindow, PhoneFrame } from "./browser/PhoneFrame";
import type * as PhoneServices from "./phone/phoneServices";

function createPhoneServices() {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The background location package throws when a browser loads it.
  return (require("./phone/phoneServices") as typeof PhoneServices).createPhoneServices();
}

const isBrowser = Platform.OS === "web";

if (isBrowser && isDesktopWindow()) {
  registerRootComponent(PhoneFrame);
} else {
  const services = isBrowser ? createBrowserServices() : createPhoneServices();
  registerRootComponent(() => <AppRoot services={services} />);
}
