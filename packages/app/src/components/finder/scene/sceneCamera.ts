import type { Lens, Pose } from "@toposcope/shared/finder";
import type { DerivedValue } from "react-native-reanimated";

/** The props from which every layer of the scene positions itself. */
export interface SceneCamera {
  pose: DerivedValue<Pose>;
  lens: Lens;
}
