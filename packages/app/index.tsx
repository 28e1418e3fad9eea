import { registerRootComponent } from "expo";

import { AppRoot } from "./src/AppRoot";
import { registerHeadlessTask } from "./src/services/native/nativeBackgroundLocation";
import { createNativeServices } from "./src/services/native/nativeServices";
import { processHeadlessFix } from "./src/tracking/sharedTracking";

const services = createNativeServices(process.env.EXPO_PUBLIC_API_URL ?? "");

registerHeadlessTask((fix) => processHeadlessFix(services, fix));
registerRootComponent(() => <AppRoot services={services} />);
