import { FinderScreen } from "../../src/components/finder/FinderScreen";

export default function FinderRoute() {
  return <FinderScreen />;
}
