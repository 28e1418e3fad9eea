import { listGaps } from "./gaps";
import { listImageBounds } from "./image/imageLayout";
import { limitPanoramaSize } from "./messageLimit";
import type { PeakCatalog } from "./peakCatalog";
import { roundAngle, toAltitudeDeg } from "./ray";
import type { RayTrace } from "./rayTracer";
import { extractRidges } from "./ridges";
import { getGapCause, type Scene } from "./scene";
import { sweepHorizon } from "./sweep";
import type { Panorama } from "./types";
import { findVisiblePeaks } from "./visiblePeaks";

export function computePanorama(scene: Scene, catalog: PeakCatalog): Panorama {
  if (Number.isNaN(scene.eyeElevationM)) return createEmptyPanorama(scene, catalog);

  const sweep = sweepHorizon(scene);
  const horizonAltitudesDeg = sweep.map(getHorizonAltitudeDeg);
  return limitPanoramaSize({
    viewpoint: scene.viewpoint,
    eyeElevationM: scene.eyeElevationM,
    peaks: findVisiblePeaks(scene, catalog.peaks, sweep),
    isCatalogComplete: catalog.isComplete,
    ridges: extractRidges(scene, sweep),
    horizonAltitudesDeg,
    gaps: listGaps(scene, sweep),
    imageBounds: listImageBounds(horizonAltitudesDeg),
  });
}

/** Returns `Panorama.horizonAltitudesDeg` for the ridges within each of `visibilitiesM`. */
export function computeHorizons(scene: Scene, visibilitiesM: number[]): number[][] {
  const sweep = Number.isNaN(scene.eyeElevationM) ? [] : sweepHorizon(scene);
  return visibilitiesM.map((visibilityM) =>
    sweep.map((trace) => {
      const crests = trace.crests.filter(
        (crest, index) => index === 0 || crest.distanceM <= visibilityM,
      );
      return getHorizonAltitudeDeg({ ...trace, crests });
    }),
  );
}

function getHorizonAltitudeDeg({ crests }: RayTrace): number {
  const crest = crests[crests.length - 1];
  return crest ? roundAngle(toAltitudeDeg(crest.tangent)) : -90;
}

function createEmptyPanorama({ viewpoint, bands: [band] }: Scene, catalog: PeakCatalog): Panorama {
  const cause = band ? getGapCause(band, band.originColumn, band.originRow) : "notCovered";
  return {
    viewpoint,
    eyeElevationM: null,
    peaks: [],
    isCatalogComplete: catalog.isComplete,
    ridges: [],
    horizonAltitudesDeg: [],
    gaps: [{ startAzimuthDeg: 0, endAzimuthDeg: 360, distanceM: 0, cause }],
    imageBounds: [],
  };
}
