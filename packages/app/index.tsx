import { registerRootComponent } from "expo";

import { AppRoot } from "./src/AppRoot";
import { createNativeServices } from "./src/services/native/nativeServices";

const services = createNativeServices(process.env.EXPO_PUBLIC_API_URL ?? "");

registerRootComponent(() => <AppRoot services={services} />);
