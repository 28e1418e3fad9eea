import type { ConnectivityService } from "@toposcope/app/src/services/connectivityService";
import axios, { AxiosError, type AxiosAdapter } from "axios";

import { useSimulatorStore } from "../simulator/simulatorStore";

export const simulatedConnectivity: ConnectivityService = {
  subscribe: (listener) =>
    useSimulatorStore.subscribe((state) => state.isOnline, listener, { fireImmediately: true }),
};

export const simulatedHttpAdapter: AxiosAdapter = (config) => {
  if (useSimulatorStore.getState().isOnline) return axios.getAdapter("xhr")(config);
  return Promise.reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK, config));
};
