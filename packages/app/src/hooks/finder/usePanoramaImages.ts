import { normalizeSignedAngle } from "@toposcope/shared/geo";
import type { AngularBounds, Panorama, PanoramaImage } from "@toposcope/shared/panorama";
import { useEffect, useState } from "react";

import { useTerrainService } from "../../providers/TerrainProvider";

/** Keyed by the elements of `Panorama.imageBounds`, so images are freed with their panorama. */
const imageCache = new WeakMap<AngularBounds, PanoramaImage>();

export function getAzimuthDistanceDeg(bounds: AngularBounds, azimuthDeg: number): number {
  const centerDeg = (bounds.startAzimuthDeg + bounds.endAzimuthDeg) / 2;
  return Math.abs(normalizeSignedAngle(centerDeg - azimuthDeg));
}

/**
 * Returns the cached images. A sector that is not complete yet keeps `previousImages`, so that the
 * terrain does not disappear each time a walking user's panorama is computed again.
 */
function mergeImages(imageBounds: AngularBounds[], previousImages: PanoramaImage[]) {
  const pendingSectors = new Set(
    imageBounds.filter((bounds) => !imageCache.has(bounds)).map((bounds) => bounds.startAzimuthDeg),
  );
  const isPending = ({ bounds }: PanoramaImage) => pendingSectors.has(bounds.startAzimuthDeg);
  const cachedImages = imageBounds.flatMap((bounds) => imageCache.get(bounds) ?? []);
  return [
    ...previousImages.filter(isPending),
    ...cachedImages.filter((image) => !isPending(image)),
  ];
}

/** Renders the images within `rangeDeg` of `azimuthDeg`, nearest first, and returns those ready. */
export function usePanoramaImages(
  panorama: Panorama | undefined,
  azimuthDeg: number,
  rangeDeg: number,
  onError: (error: Error) => void,
): PanoramaImage[] {
  const terrainService = useTerrainService();
  const [images, setImages] = useState<PanoramaImage[]>([]);

  useEffect(() => {
    let isCancelled = false;
    const getDistanceDeg = (bounds: AngularBounds) => getAzimuthDistanceDeg(bounds, azimuthDeg);
    const publishImages = () =>
      setImages((previous) => mergeImages(panorama?.imageBounds ?? [], previous));

    async function renderMissingImages({ viewpoint, imageBounds }: Panorama) {
      const missingBounds = imageBounds
        .filter((bounds) => !imageCache.has(bounds) && getDistanceDeg(bounds) < rangeDeg)
        .sort((a, b) => getDistanceDeg(a) - getDistanceDeg(b));
      for (const bounds of missingBounds) {
        imageCache.set(bounds, await terrainService.renderPanoramaImage({ viewpoint, bounds }));
        if (isCancelled) return;
        publishImages();
      }
    }

    publishImages();
    if (panorama) renderMissingImages(panorama).catch(onError);
    return () => {
      isCancelled = true;
    };
  }, [azimuthDeg, onError, panorama, rangeDeg, terrainService]);

  return images;
}
