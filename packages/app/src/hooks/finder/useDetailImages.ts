import { getPxPerDeg, type Lens, type Pose } from "@toposcope/shared/finder";
import {
  subdivideBounds,
  type AngularBounds,
  type Panorama,
  type PanoramaImage,
} from "@toposcope/shared/panorama";
import { useEffect, useMemo, useState } from "react";
import { useDerivedValue, type DerivedValue } from "react-native-reanimated";

import { useTerrainService } from "../../providers/TerrainProvider";
import { getAzimuthDistanceDeg } from "./usePanoramaImages";
import { useSharedValueState } from "./useSharedValueState";

const CENTER_STEP_PX = 120;
const MAX_CACHED_IMAGE_COUNT = 48;

/** Returns the images near the screen, those in the middle first. */
function listVisibleBounds(
  allBounds: AngularBounds[],
  azimuthDeg: number,
  pitchDeg: number,
  lens: Lens,
) {
  const halfWidthDeg = (lens.width + CENTER_STEP_PX) / 2 / getPxPerDeg(lens);
  const halfHeightDeg = (lens.height + CENTER_STEP_PX) / 2 / getPxPerDeg(lens);
  const getEdgeDistanceDeg = (bounds: AngularBounds) =>
    getAzimuthDistanceDeg(bounds, azimuthDeg) - (bounds.endAzimuthDeg - bounds.startAzimuthDeg) / 2;
  return allBounds
    .filter(
      (bounds) =>
        bounds.minAltitudeDeg < pitchDeg + halfHeightDeg &&
        bounds.maxAltitudeDeg > pitchDeg - halfHeightDeg &&
        getEdgeDistanceDeg(bounds) < halfWidthDeg,
    )
    .sort((a, b) => getEdgeDistanceDeg(a) - getEdgeDistanceDeg(b));
}

/** Renders the part of the panorama that is in view at `magnification`, and returns the images that are ready. */
export function useDetailImages(
  panorama: Panorama,
  { pose, lens }: { pose: DerivedValue<Pose>; lens: Lens },
  magnification: number,
  onError: (error: Error) => void,
): PanoramaImage[] {
  const terrainService = useTerrainService();
  const [images, setImages] = useState<PanoramaImage[]>([]);
  const stepDeg = CENTER_STEP_PX / getPxPerDeg(lens);
  const azimuthDeg = useSharedValueState(
    useDerivedValue(() => Math.round(pose.get().azimuthDeg / stepDeg) * stepDeg),
  );
  const pitchDeg = useSharedValueState(
    useDerivedValue(() => Math.round(pose.get().pitchDeg / stepDeg) * stepDeg),
  );
  const { allBounds, cache } = useMemo(
    () => ({
      allBounds: panorama.imageBounds.flatMap((bounds) => subdivideBounds(bounds, magnification)),
      cache: new Map<AngularBounds, PanoramaImage>(),
    }),
    [magnification, panorama],
  );
  const { viewpoint } = panorama;

  useEffect(() => {
    if (azimuthDeg === null || pitchDeg === null) return;
    const visibleBounds = listVisibleBounds(allBounds, azimuthDeg, pitchDeg, lens);
    let isCancelled = false;

    async function renderImages() {
      for (const bounds of visibleBounds) {
        if (!cache.has(bounds)) {
          cache.set(
            bounds,
            await terrainService.renderPanoramaImage({ viewpoint, bounds, magnification }),
          );
        }
        if (isCancelled) return;
        setImages(visibleBounds.flatMap((key) => cache.get(key) ?? []));
      }
    }

    for (const bounds of cache.keys()) {
      if (cache.size > MAX_CACHED_IMAGE_COUNT && !visibleBounds.includes(bounds))
        cache.delete(bounds);
    }
    renderImages().catch(onError);
    return () => {
      isCancelled = true;
    };
  }, [
    allBounds,
    azimuthDeg,
    cache,
    lens,
    magnification,
    onError,
    pitchDeg,
    terrainService,
    viewpoint,
  ]);

  return images;
}
