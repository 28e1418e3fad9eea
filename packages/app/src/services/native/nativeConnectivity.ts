import NetInfo from "@react-native-community/netinfo";

import type { ConnectivityService } from "../connectivityService";

export function createNativeConnectivity(): ConnectivityService {
  // NetInfo's reachability check polls a third-party host. The app contacts only its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while the state is unknown.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected ?? true)),
  };
}
