import { TrackScreen } from "../../src/components/tracking/TrackScreen";

export default function TrackRoute() {
  return <TrackScreen />;
}
