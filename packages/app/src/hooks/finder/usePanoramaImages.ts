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

function listCachedImages(imageBounds: AngularBounds[]): PanoramaImage[] {
  return imageBounds.flatMap((bounds) => imageCache.get(bounds) ?? []);
}

/** Renders the shaded images one at a time, nearest `azimuthDeg` first, and returns those ready. */
export function usePanoramaImages(
  panorama: Panorama | undefined,
  azimuthDeg: number,
  onError: (error: Error) => void,
): PanoramaImage[] {
  const terrainService = useTerrainService();
  const [images, setImages] = useState<PanoramaImage[]>([]);

  useEffect(() => {
    if (!panorama) return;
    const { viewpoint, imageBounds } = panorama;
    let isCancelled = false;

    async function renderMissingImages() {
      const missingBounds = imageBounds
        .filter((bounds) => !imageCache.has(bounds))
        .sort(
          (a, b) => getAzimuthDistanceDeg(a, azimuthDeg) - getAzimuthDistanceDeg(b, azimuthDeg),
        );
      for (const bounds of missingBounds) {
        imageCache.set(bounds, await terrainService.renderPanoramaImage({ viewpoint, bounds }));
        if (isCancelled) return;
        setImages(listCachedImages(imageBounds));
      }
    }

    setImages(listCachedImages(imageBounds));
    renderMissingImages().catch(onError);
    return () => {
      isCancelled = true;
    };
  }, [azimuthDeg, onError, panorama, terrainService]);

  return images;
}
