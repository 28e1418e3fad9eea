import { ActivitiesScreen } from "../../src/components/activities/ActivitiesScreen";

export default function ActivitiesRoute() {
  return <ActivitiesScreen />;
}
