import { FontScaleLimit, Sheet } from "../ui";
import { LayerPicker } from "./LayerPicker";
import { SteepnessFilterEditor } from "./SteepnessFilterEditor";

export type LayerPanel = "layers" | "filter";

interface LayerSheetProps {
  /** Null closes the sheet. */
  panel: LayerPanel | null;
  onPanelChange: (panel: LayerPanel | null) => void;
  onHeightChange?: (height: number) => void;
}

export function LayerSheet({ panel, onPanelChange, onHeightChange }: LayerSheetProps) {
  const closeSheet = () => onPanelChange(null);

  return (
    <Sheet
      isOpen={panel !== null}
      onClose={closeSheet}
      onHeightChange={onHeightChange}
      testID="layers-sheet"
    >
      <FontScaleLimit>
        {panel === "filter" ? (
          <SteepnessFilterEditor onDone={closeSheet} />
        ) : (
          <LayerPicker onOpenFilter={() => onPanelChange("filter")} onClose={closeSheet} />
        )}
      </FontScaleLimit>
    </Sheet>
  );
}
