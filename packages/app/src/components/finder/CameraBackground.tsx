import { useServices } from "../../providers/ServicesContext";
import type { CameraFeedProps } from "../../services/cameraFeed";
import { useFinderStore } from "../../stores/finderStore";

export function CameraBackground(props: Omit<CameraFeedProps, "onFocalLength">) {
  const { CameraFeed } = useServices();
  const isMeasured = useFinderStore((state) => state.focalLength35mm !== null);
  const setFocalLength35mm = useFinderStore((state) => state.setFocalLength35mm);

  return <CameraFeed {...props} onFocalLength={isMeasured ? undefined : setFocalLength35mm} />;
}
