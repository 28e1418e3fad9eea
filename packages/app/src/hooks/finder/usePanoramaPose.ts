import { getHeadingDeg, type Direction, type Lens, type Pose } from "@toposcope/shared/finder";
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
const TURN_ANIMATION = { duration: 900 };
/** A target stands this far below the centre, which leaves room for its label. */
const TARGET_OFFSET_PX = 40;

function getMeanSkylineDeg(panorama: Panorama | undefined): number {
  const altitudesDeg = panorama?.horizonAltitudesDeg ?? [];
  return altitudesDeg.reduce((sum, altitudeDeg) => sum + altitudeDeg / altitudesDeg.length, 0);
}

/**
 * Returns a level pose that frames the skyline. It follows the heading of `devicePose` until the
 * user drags it with `gesture`, and again after `followCompass`. Without a `devicePose` it starts
 * facing `initialDirection`.
 */
export function usePanoramaPose(
  devicePose: DerivedValue<Pose> | null,
  panorama: Panorama | undefined,
  initialDirection: Direction | undefined,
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
  const initialAzimuthDeg = initialDirection?.azimuthDeg ?? 0;
  const framedAltitudeDeg =
    !devicePose && initialDirection
      ? initialDirection.altitudeDeg + TARGET_OFFSET_PX * degreesPerPx
      : meanSkylineDeg;
  const basePitchDeg = clamp(framedAltitudeDeg, 0, MAX_PITCH_DEG);
  const isEnabled = lens.projection === "equirectangular";

  const headingDeg = useDerivedValue(() =>
    devicePose ? getHeadingDeg(devicePose.get()) : initialAzimuthDeg,
  );
  const pose = useDerivedValue<Pose>(() => ({
    azimuthDeg: normalizeAzimuth(
      (frozenHeadingDeg.get() ?? headingDeg.get()) + azimuthOffsetDeg.get(),
    ),
    pitchDeg: Math.max(minPitchDeg, basePitchDeg + pitchOffsetDeg.get()),
    rollDeg: 0,
  }));

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .onBegin(() => {
      if (frozenHeadingDeg.get() !== null) cancelAnimation(azimuthOffsetDeg);
    })
    .onStart(() => {
      frozenHeadingDeg.set(frozenHeadingDeg.get() ?? headingDeg.get());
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
    azimuthOffsetDeg.set(normalizeSignedAngle(pose.get().azimuthDeg - headingDeg.get()));
    frozenHeadingDeg.set(null);
    azimuthOffsetDeg.set(withTiming(0, RETURN_ANIMATION));
    pitchOffsetDeg.set(withTiming(0, RETURN_ANIMATION));
    setIsFollowing(true);
  }

  function lookAt({ azimuthDeg, altitudeDeg }: Direction) {
    const pitchDeg = clamp(
      altitudeDeg + TARGET_OFFSET_PX * degreesPerPx,
      minPitchDeg,
      MAX_PITCH_DEG,
    );
    const turnDeg = normalizeSignedAngle(azimuthDeg - pose.get().azimuthDeg);
    frozenHeadingDeg.set(frozenHeadingDeg.get() ?? headingDeg.get());
    azimuthOffsetDeg.set(withTiming(azimuthOffsetDeg.get() + turnDeg, TURN_ANIMATION));
    pitchOffsetDeg.set(withTiming(pitchDeg - basePitchDeg, TURN_ANIMATION));
    setIsFollowing(false);
  }

  return { pose, gesture, isFollowing, followCompass, lookAt };
}
