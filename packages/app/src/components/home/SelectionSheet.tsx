import { useSelectionStore } from "../../stores/selectionStore";
import { PeakSheet } from "../peak/PeakSheet";

export function SelectionSheet({ onHeightChange }: { onHeightChange: (height: number) => void }) {
  const { selection, clearSelection } = useSelectionStore();

  if (selection?.kind !== "peak") return null;
  return <PeakSheet peak={selection} onClose={clearSelection} onHeightChange={onHeightChange} />;
}
