import { useLocalSearchParams } from "expo-router";

import { VideoScreen } from "../../src/components/flyover/VideoScreen";

export default function FlyoverVideoRoute() {
  const { exportId, title = "" } = useLocalSearchParams<{ exportId: string; title?: string }>();
  return <VideoScreen exportId={exportId} title={title} />;
}
