import { useLocalSearchParams } from "expo-router";

import { ActivityScreen } from "../../src/components/activities/ActivityScreen";

export default function ActivityRoute() {
  const { activityId } = useLocalSearchParams<{ activityId: string }>();
  return <ActivityScreen activityId={activityId} />;
}
