import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme";
import { RouteList } from "../routes/RouteList";
import { Screen, SegmentedControl } from "../ui";
import { ActivityList } from "./ActivityList";
import { ImportActivityButton } from "./ImportActivityButton";
import { SummitLog } from "./SummitLog";

const SECTIONS = ["recorded", "routes", "summits"] as const;

/** The `segment` parameter selects the list: /activities?segment=routes. */
export function ActivitiesScreen() {
  const { t } = useTranslation();
  const { segment } = useLocalSearchParams();
  const section = SECTIONS.find((name) => name === segment) ?? "recorded";

  return (
    <Screen
      title={t("activities.title")}
      actions={section === "recorded" && <ImportActivityButton />}
      isScrollable={false}
      testID="activities-screen"
    >
      <SegmentedControl
        options={SECTIONS.map((value) => ({ value, label: t(`activities.sections.${value}`) }))}
        value={section}
        onChange={(name) => router.setParams({ segment: name })}
        accessibilityLabel={t("activities.title")}
        style={styles.sections}
        testID="activities-section"
      />
      {section === "recorded" && <ActivityList />}
      {section === "routes" && <RouteList />}
      {section === "summits" && <SummitLog />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: spacing.screen, marginVertical: spacing.sm },
});
