import { getFocalPx, type ControlInsets, type Lens } from "@toposcope/shared/finder";
import { useMemo } from "react";
import { useWindowDimensions } from "react-native";

import { DEFAULT_FOCAL_LENGTH_35MM } from "../../services/cameraFeed";
import { useFinderStore, type FinderMode } from "../../stores/finderStore";
import { useLayoutSize } from "../useLayoutSize";

/** Derives the lens and the insets from the views that receive the `onLayout` handlers. */
export function useFinderLayout(mode: FinderMode, zoom: number) {
  const focalLength35mm = useFinderStore(
    (state) => state.focalLength35mm ?? DEFAULT_FOCAL_LENGTH_35MM,
  );
  const windowSize = useWindowDimensions();
  const [screenSize, screen] = useLayoutSize();
  const [headerSize, header] = useLayoutSize();
  const [footerSize, footer] = useLayoutSize();
  const [cornerSize, corner] = useLayoutSize();
  const { width, height } = screenSize.height > 0 ? screenSize : windowSize;

  const lens = useMemo<Lens>(
    () => ({
      width,
      height,
      focalPx: zoom * getFocalPx({ width, height }, focalLength35mm),
      projection: mode === "camera" ? "perspective" : "equirectangular",
    }),
    [focalLength35mm, height, mode, width, zoom],
  );
  const insets = useMemo<ControlInsets>(
    () => ({ top: headerSize.height, bottom: footerSize.height, corner: cornerSize }),
    [cornerSize, footerSize.height, headerSize.height],
  );

  return { lens, insets, onLayout: { screen, header, footer, corner } };
}
