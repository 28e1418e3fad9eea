import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme";
import { Screen, SegmentedControl } from "../ui";
import { ActivityList } from "./ActivityList";
import { ImportActivityButton } from "./ImportActivityButton";
import { SummitLog } from "./SummitLog";

const SECTIONS = ["recorded", "summits"] as const;

export function ActivitiesScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("recorded");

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
        onChange={setSection}
        accessibilityLabel={t("activities.title")}
        style={styles.sections}
        testID="activities-section"
      />
      {section === "recorded" && <ActivityList />}
      {section === "summits" && <SummitLog />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: spacing.screen, marginVertical: spacing.sm },
});
