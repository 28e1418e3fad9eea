import {
  WEBGL_ERROR_NAME,
  type MapEvent,
  type MapMethods,
  type MapState,
  type SnowMethods,
} from "@toposcope/map/mapProtocol";
import mapPage from "@toposcope/map/pages/map.html";
import { getSnowDepth } from "@toposcope/shared/api";
import { formatTileKey } from "@toposcope/shared/tiles";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { useIsOnline } from "../../hooks/useIsOnline";
import { usePage } from "../../hooks/usePage";
import { useAppData } from "../../providers/AppDataContext";
import { useServices } from "../../providers/ServicesContext";
import type { MapConnection } from "./mapConnection";
import type { MapFailureCause } from "./MapFailure";
import { MapPlaceholder } from "./MapPlaceholder";

interface MapPageHostProps {
  connection: MapConnection;
  state: MapState;
  onEvent: (event: MapEvent) => void;
  onFailure: (cause: MapFailureCause) => void;
}

function useSnowMethods(): SnowMethods {
  const { cachedApi } = useAppData();
  return useMemo(
    () => ({
      readSnowTile: async (address) =>
        (await getSnowDepth({ client: cachedApi, query: { tile: formatTileKey(address) } })).data,
    }),
    [cachedApi],
  );
}

/** Loads the map page and keeps it supplied with `state`. */
export function MapPageHost({ connection, state, onEvent, onFailure }: MapPageHostProps) {
  const { PageHost } = useServices();
  const isOnline = useIsOnline();
  const [isDrawn, setIsDrawn] = useState(false);
  const { page, hasFailed, hostProps } = usePage<MapMethods, MapEvent>({
    appMethods: useSnowMethods(),
    onEvent(event) {
      if (event.type === "contextLost") hostProps.onTerminate();
      else if (event.type === "drawn") setIsDrawn(true);
      else onEvent(event);
    },
  });
  const getState = useEffectEvent(() => state);

  useEffect(() => {
    if (!page) return;
    connection
      .startPage(page, getState())
      .catch(({ name }: Error) => onFailure(name === WEBGL_ERROR_NAME ? "unsupported" : "crashed"));
    return () => {
      connection.stopPage();
      setIsDrawn(false);
    };
  }, [connection, onFailure, page]);

  useEffect(() => connection.sendState(state), [connection, state]);

  useEffect(() => {
    if (isOnline) connection.handle.retryFailedTiles();
  }, [connection, isOnline]);

  useEffect(() => {
    if (hasFailed) onFailure("crashed");
  }, [hasFailed, onFailure]);

  return (
    <>
      <PageHost asset={mapPage} {...hostProps} style={StyleSheet.absoluteFill} />
      {!isDrawn && <MapPlaceholder />}
    </>
  );
}
