import { Redirect } from "expo-router";

import { useServices } from "../src/providers/ServicesContext";

export default function DeveloperRoute() {
  const { DeveloperScreen } = useServices();
  return DeveloperScreen ? <DeveloperScreen /> : <Redirect href="/settings" />;
}
