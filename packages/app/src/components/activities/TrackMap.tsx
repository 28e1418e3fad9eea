import type { MapMarker, MapPadding } from "@toposcope/map/mapProtocol";
import { getAzimuthDeg } from "@toposcope/shared/geo";
import { getTrackPosition, toLines, type TrackSample } from "@toposcope/shared/tracking";
import { useEffect, useMemo, useRef, type ReactNode } from "react";

import { createCamera, TerrainMap, type TerrainMapHandle } from "../map";
import { toTrackLine } from "../tracking/trackLine";

const OVERVIEW_PITCH_DEG = 55;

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
  const bearingDeg = useMemo(() => getUphillAzimuthDeg(samples), [samples]);
  const markers: MapMarker[] =
    cursorDistanceM === null
      ? []
      : [{ id: "replay", style: "cursor", ...getTrackPosition(samples, cursorDistanceM) }];

  useEffect(() => {
    if (isCameraControlled) return;
    const points = lines.flatMap((line) => line.points);
    mapRef.current?.fitPoints(points, { bearingDeg, pitchDeg: OVERVIEW_PITCH_DEG });
  }, [bearingDeg, isCameraControlled, lines, padding?.bottom]);

  return (
    <TerrainMap
      ref={mapRef}
      initialCamera={{ ...createCamera(samples[0]!, bearingDeg), pitchDeg: OVERVIEW_PITCH_DEG }}
      padding={padding}
      lines={lines}
      markers={markers}
    >
      {children}
    </TerrainMap>
  );
}

/** Looking from the lowest point to the highest keeps the mountain from hiding the track. */
function getUphillAzimuthDeg(samples: TrackSample[]): number {
  const ascending = samples
    .filter(({ elevationM }) => elevationM !== null)
    .sort((first, second) => first.elevationM! - second.elevationM!);
  return ascending.length > 1 ? getAzimuthDeg(ascending[0]!, ascending.at(-1)!) : 0;
}
