import type { MapMarker, MapPadding } from "@toposcope/map/mapProtocol";
import { getTrackPosition, toLines, type TrackSample } from "@toposcope/shared/tracking";
import { useEffect, useMemo, useRef, type ReactNode } from "react";

import { createCamera, TerrainMap, type TerrainMapHandle } from "../map";
import { frameRoute, limitPitch } from "../routes/routeCamera";
import { toTrackLine } from "../tracking/trackLine";

interface TrackMapProps {
  /** Must not be empty. */
  samples: TrackSample[];
  cursorDistanceM?: number | null;
  /** While true, the camera is left to a child. It returns to the overview afterwards. */
  isCameraControlled?: boolean;
  padding?: Partial<MapPadding>;
  children?: ReactNode;
}

/** Shows a whole finished track. */
export function TrackMap({
  samples,
  cursorDistanceM = null,
  isCameraControlled = false,
  padding,
  children,
}: TrackMapProps) {
  const mapRef = useRef<TerrainMapHandle>(null);
  const lines = useMemo(() => toLines(samples).map(toTrackLine), [samples]);
  const markers: MapMarker[] =
    cursorDistanceM === null
      ? []
      : [{ id: "replay", style: "cursor", ...getTrackPosition(samples, cursorDistanceM) }];

  useEffect(() => {
    if (!isCameraControlled && mapRef.current) frameRoute(mapRef.current, samples);
  }, [isCameraControlled, padding?.bottom, samples]);

  return (
    <TerrainMap
      ref={mapRef}
      initialCamera={limitPitch(createCamera(samples[0]!))}
      padding={padding}
      lines={lines}
      markers={markers}
    >
      {children}
    </TerrainMap>
  );
}
