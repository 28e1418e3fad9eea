import { useFinderMode } from "../../hooks/finder/useFinderMode";
import { useViewpoint } from "../../hooks/finder/useViewpoint";
import { usePermission } from "../../hooks/usePermission";
import { usePosition } from "../../hooks/usePosition";
import { FinderView } from "./FinderView";
import { LocationRequired } from "./LocationRequired";

export function FinderScreen() {
  const permission = usePermission("location");
  const { position, error } = usePosition();
  const viewpoint = useViewpoint(position);
  const modeControl = useFinderMode();

  if (permission.state === undefined || !modeControl) return null;
  if (!permission.isGranted || error) return <LocationRequired permission={permission} />;
  return <FinderView viewpoint={viewpoint} modeControl={modeControl} />;
}
