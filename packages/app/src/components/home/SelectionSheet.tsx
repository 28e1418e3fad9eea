import { useSelectionStore } from "../../stores/selectionStore";
import { CableCarSheet } from "../cableCar/CableCarSheet";
import { HutSheet } from "../hut/HutSheet";
import { PeakSheet } from "../peak/PeakSheet";
import { PlaceSheet } from "../point/PlaceSheet";
import { PointSheet } from "../point/PointSheet";

export function SelectionSheet({ onHeightChange }: { onHeightChange: (height: number) => void }) {
  const { selection, clearSelection } = useSelectionStore();
  if (!selection) return null;

  const callbacks = { onClose: clearSelection, onHeightChange };
  switch (selection.kind) {
    case "peak":
      return <PeakSheet peak={selection} isAboveMap {...callbacks} />;
    case "hut":
      return <HutSheet feature={selection} {...callbacks} />;
    case "lift":
      return <CableCarSheet feature={selection} {...callbacks} />;
    case "place":
      return <PlaceSheet feature={selection} {...callbacks} />;
    case "point":
      return <PointSheet point={selection} {...callbacks} />;
  }
}
