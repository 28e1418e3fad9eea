import { getHeadingDeg, type Lens, type Pose } from "@toposcope/shared/finder";
import { normalizeAzimuth, normalizeSignedAngle, toDegrees } from "@toposcope/shared/geo";
import { MIN_IMAGE_ALTITUDE_DEG, type Panorama } from "@toposcope/shared/panorama";
import { useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
  cancelAnimation,
  clamp,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
  type DerivedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_PITCH_DEG = 40;
const RETURN_ANIMATION = { duration: 450 };

function getMeanSkylineDeg(panorama: Panorama | undefined): number {
  const altitudesDeg = panorama?.horizonAltitudesDeg ?? [];
  return altitudesDeg.reduce((sum, altitudeDeg) => sum + altitudeDeg / altitudesDeg.length, 0);
}

/**
 * Returns a level pose that frames the skyline. It follows the heading of `devicePose` until the
 * user drags it with `gesture`, and again after `followCompass`.
 */
export function usePanoramaPose(
  devicePose: DerivedValue<Pose>,
  panorama: Panorama | undefined,
  lens: Lens,
) {
  const [isFollowing, setIsFollowing] = useState(true);
  /** The heading at the first drag; null while following. */
  const frozenHeadingDeg = useSharedValue<number | null>(null);
  const azimuthOffsetDeg = useSharedValue(0);
  const pitchOffsetDeg = useSharedValue(0);

  const degreesPerPx = toDegrees(1 / lens.focalPx);
  const minPitchDeg = MIN_IMAGE_ALTITUDE_DEG + (lens.height / 2) * degreesPerPx;
  const meanSkylineDeg = useMemo(() => getMeanSkylineDeg(panorama), [panorama]);
  const basePitchDeg = clamp(meanSkylineDeg, 0, MAX_PITCH_DEG);
  const isEnabled = lens.projection === "equirectangular";

  const pose = useDerivedValue<Pose>(() => ({
    azimuthDeg: normalizeAzimuth(
      (frozenHeadingDeg.get() ?? getHeadingDeg(devicePose.get())) + azimuthOffsetDeg.get(),
    ),
    pitchDeg: basePitchDeg + pitchOffsetDeg.get(),
    rollDeg: 0,
  }));

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .onBegin(() => {
      if (frozenHeadingDeg.get() !== null) cancelAnimation(azimuthOffsetDeg);
    })
    .onStart(() => {
      frozenHeadingDeg.set(frozenHeadingDeg.get() ?? getHeadingDeg(devicePose.get()));
      scheduleOnRN(setIsFollowing, false);
    })
    .onChange(({ changeX, changeY }) => {
      const pitchDeg = basePitchDeg + pitchOffsetDeg.get() + changeY * degreesPerPx;
      pitchOffsetDeg.set(clamp(pitchDeg, minPitchDeg, MAX_PITCH_DEG) - basePitchDeg);
      azimuthOffsetDeg.set(azimuthOffsetDeg.get() - changeX * degreesPerPx);
    })
    .onEnd(({ velocityX }) => {
      azimuthOffsetDeg.set(withDecay({ velocity: -velocityX * degreesPerPx }));
    });

  function followCompass() {
    const headingDeg = getHeadingDeg(devicePose.get());
    azimuthOffsetDeg.set(normalizeSignedAngle(pose.get().azimuthDeg - headingDeg));
    frozenHeadingDeg.set(null);
    azimuthOffsetDeg.set(withTiming(0, RETURN_ANIMATION));
    pitchOffsetDeg.set(withTiming(0, RETURN_ANIMATION));
    setIsFollowing(true);
  }

  return { pose, gesture, isFollowing, followCompass };
}
