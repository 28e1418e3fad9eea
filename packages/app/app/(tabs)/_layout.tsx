import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";

import { createTabIcon, TabBar } from "../../src/components/shell/TabBar";
import { RecordingBanner } from "../../src/components/tracking/RecordingBanner";

function renderTabBar(props: BottomTabBarProps) {
  const { routes, index } = props.state;
  return (
    <>
      {routes[index]?.name !== "track" && <RecordingBanner />}
      <TabBar {...props} />
    </>
  );
}

export default function TabLayout() {
  const { t } = useTranslation();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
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
      <Tabs.Screen
        name="track"
        options={{
          title: t("tracking.title"),
          tabBarIcon: createTabIcon("radio-button-on", "radio-button-on-outline"),
          tabBarButtonTestID: "tab-track",
        }}
      />
      <Tabs.Screen
        name="activities"
        options={{
          title: t("activities.title"),
          tabBarIcon: createTabIcon("footsteps", "footsteps-outline"),
          tabBarButtonTestID: "tab-activities",
        }}
      />
      <Tabs.Screen
        name="challenges"
        options={{
          title: t("challenges.title"),
          tabBarIcon: createTabIcon("trophy", "trophy-outline"),
          tabBarButtonTestID: "tab-challenges",
        }}
      />
    </Tabs>
  );
}
