import { Tabs } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";

import { createTabIcon, TabBar } from "../../src/components/shell/TabBar";

export default function TabLayout() {
  const { t } = useTranslation();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="index"
        options={{
          title: t("common.tabs.map"),
          tabBarIcon: createTabIcon("map", "map-outline"),
          tabBarButtonTestID: "tab-map",
        }}
      />
      <Tabs.Screen
        name="finder"
        options={{
          title: t("common.tabs.finder"),
          tabBarIcon: createTabIcon("scan", "scan-outline"),
          tabBarButtonTestID: "tab-finder",
        }}
      />
    </Tabs>
  );
}
