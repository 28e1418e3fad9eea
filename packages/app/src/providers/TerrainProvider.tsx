import terrainPage from "@toposcope/map/pages/terrain.html";
import type { TerrainService } from "@toposcope/shared/terrainService";
import { createContext, use, useEffect, useState, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { usePage } from "../hooks/usePage";
import { PageClient } from "../services/pageClient";
import { useServices } from "./ServicesContext";

export const TerrainServiceContext = createContext<TerrainService | null>(null);

/** The result keeps its identity. Its calls wait for the terrain page and survive its restart. */
export function useTerrainService(): TerrainService {
  const service = use(TerrainServiceContext);
  if (!service) throw new Error("useTerrainService must be called inside AppProviders");
  return service;
}

function createRemoteService(client: PageClient<TerrainService>): TerrainService {
  return {
    computePanorama: client.bindMethod("computePanorama"),
    renderPanoramaImage: client.bindMethod("renderPanoramaImage"),
    alignSkyline: client.bindMethod("alignSkyline"),
    renderAerialView: client.bindMethod("renderAerialView"),
    sampleTerrain: client.bindMethod("sampleTerrain"),
    planRoute: client.bindMethod("planRoute"),
    snapWaypoint: client.bindMethod("snapWaypoint"),
    readRouteGpx: client.bindMethod("readRouteGpx"),
    readTrackGpx: client.bindMethod("readTrackGpx"),
    completeAnalysis: client.bindMethod("completeAnalysis"),
    planFlyover: client.bindMethod("planFlyover"),
  };
}

/** Mounts the invisible terrain page beneath `children`. */
export function TerrainProvider({ children }: PropsWithChildren) {
  const { PageHost } = useServices();
  const { page, hasFailed, reload, hostProps } = usePage<TerrainService>();
  const [client] = useState(() => new PageClient<TerrainService>());
  const [service] = useState(() => createRemoteService(client));

  useEffect(() => client.setState({ page, hasFailed, reload }), [client, hasFailed, page, reload]);

  return (
    <TerrainServiceContext value={service}>
      <View aria-hidden style={styles.host}>
        {!hasFailed && (
          <PageHost asset={terrainPage} style={StyleSheet.absoluteFill} {...hostProps} />
        )}
      </View>
      {children}
    </TerrainServiceContext>
  );
}

const styles = StyleSheet.create({
  // iOS suspends a WebView that is not laid out in the window, so this one keeps a size.
  host: { position: "absolute", width: 1, height: 1, opacity: 0, pointerEvents: "none" },
});
