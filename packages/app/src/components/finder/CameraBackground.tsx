import { useServices } from "../../providers/ServicesContext";
import { useFinderStore } from "../../stores/finderStore";

export function CameraBackground({ onError }: { onError: (error: Error) => void }) {
  const { CameraFeed } = useServices();
  const isMeasured = useFinderStore((state) => state.focalLength35mm !== null);
  const setFocalLength35mm = useFinderStore((state) => state.setFocalLength35mm);

  return (
    <CameraFeed onError={onError} onFocalLength={isMeasured ? undefined : setFocalLength35mm} />
  );
}
