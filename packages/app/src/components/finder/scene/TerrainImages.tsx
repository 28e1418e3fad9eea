import { getPxPerDeg } from "@toposcope/shared/finder";
import { normalizeSignedAngle } from "@toposcope/shared/geo";
import type { Panorama, PanoramaImage } from "@toposcope/shared/panorama";
import { Image } from "expo-image";
import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { MOUNT_MARGIN_DEG } from "../../../hooks/finder/useCoarseAzimuth";
import { useDetailImages } from "../../../hooks/finder/useDetailImages";
import { getAzimuthDistanceDeg, usePanoramaImages } from "../../../hooks/finder/usePanoramaImages";
import type { SceneCamera } from "./sceneCamera";

/** Images are rendered this far beyond those mounted, so that a fling finds them ready. */
const PREFETCH_DEG = 45;

interface TerrainImagesProps extends SceneCamera {
  panorama: Panorama;
  /** The centre of the range of images to mount. */
  azimuthDeg: number;
  onError: (error: Error) => void;
}

export function TerrainImages({ panorama, azimuthDeg, pose, lens, onError }: TerrainImagesProps) {
  const mountRangeDeg = lens.width / 2 / getPxPerDeg(lens) + MOUNT_MARGIN_DEG;
  const images = usePanoramaImages(panorama, azimuthDeg, mountRangeDeg + PREFETCH_DEG, onError);

  return images
    .filter(({ bounds }) => getAzimuthDistanceDeg(bounds, azimuthDeg) < mountRangeDeg)
    .map((image) => (
      <TerrainImage key={getImageKey(image)} image={image} pose={pose} lens={lens} />
    ));
}

interface DetailImagesProps extends Omit<TerrainImagesProps, "azimuthDeg"> {
  magnification: number;
}

/** Sharper images of a zoomed view, drawn above `TerrainImages` as they become ready. */
export function DetailImages({ panorama, magnification, onError, ...camera }: DetailImagesProps) {
  const images = useDetailImages(panorama, camera, magnification, onError);

  return images.map((image) => <TerrainImage key={getImageKey(image)} image={image} {...camera} />);
}

function getImageKey({ bounds }: PanoramaImage): string {
  return `${bounds.startAzimuthDeg}/${bounds.maxAltitudeDeg}`;
}

const TerrainImage = memo(function TerrainImage({
  image,
  pose,
  lens,
}: SceneCamera & { image: PanoramaImage }) {
  const { startAzimuthDeg, endAzimuthDeg, minAltitudeDeg, maxAltitudeDeg } = image.bounds;
  const pxPerDeg = getPxPerDeg(lens);
  const size = {
    width: (endAzimuthDeg - startAzimuthDeg) * pxPerDeg,
    height: (maxAltitudeDeg - minAltitudeDeg) * pxPerDeg,
  };

  const positionStyle = useAnimatedStyle(() => {
    const { azimuthDeg, pitchDeg } = pose.get();
    return {
      transform: [
        {
          translateX:
            lens.width / 2 + normalizeSignedAngle(startAzimuthDeg - azimuthDeg) * pxPerDeg,
        },
        { translateY: lens.height / 2 + (pitchDeg - maxAltitudeDeg) * pxPerDeg },
      ],
    };
  });

  return (
    <Animated.View style={[styles.image, positionStyle]} testID="finder-terrain-image">
      <Image source={image.uri} contentFit="fill" cachePolicy="none" style={size} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  image: { position: "absolute", left: 0, top: 0 },
});
