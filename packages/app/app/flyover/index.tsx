import { useLocalSearchParams } from "expo-router";

import { FlyoverScreen } from "../../src/components/flyover/FlyoverScreen";

export default function FlyoverRoute() {
  const { routeId, activityId } = useLocalSearchParams<{ routeId?: string; activityId?: string }>();
  return <FlyoverScreen routeId={routeId} activityId={activityId} />;
}
