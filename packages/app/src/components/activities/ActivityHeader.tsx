import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_ACTIVITY_NAME_LENGTH, type Activity } from "../../db/user/activities";
import { useRenameActivity } from "../../hooks/activities/useActivityActions";
import { useServices } from "../../providers/ServicesContext";
import { spacing } from "../../theme";
import { joinFacts } from "../details/detailText";
import { IconButton, RenameDialog, Text } from "../ui";
import { formatDayAndTime } from "./activityDates";

const MAX_LARGE_TITLE_LENGTH = 18;

export function ActivityHeader({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [isRenaming, setIsRenaming] = useState(false);
  const rename = useRenameActivity(activity.id);
  const closeDialog = () => setIsRenaming(false);
  const details = [
    t(`tracking.types.${activity.type}`),
    formatDayAndTime(activity.startedAt, clock.now()),
    activity.source === "imported" && t("activities.detail.imported"),
  ];

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Text
          variant={activity.name.length > MAX_LARGE_TITLE_LENGTH ? "smallTitle" : "title"}
          role="heading"
          testID="activity-name"
        >
          {activity.name}
        </Text>
        <Text variant="subtitle">{joinFacts(details)}</Text>
      </View>
      <IconButton
        icon="create-outline"
        color="caption"
        accessibilityLabel={t("common.rename")}
        onPress={() => setIsRenaming(true)}
        testID="activity-rename"
      />
      <RenameDialog
        isOpen={isRenaming}
        title={t("activities.detail.renameTitle")}
        initialName={activity.name}
        maxLength={MAX_ACTIVITY_NAME_LENGTH}
        isPending={rename.isPending}
        error={rename.error}
        onSave={(name) => rename.mutate(name, { onSuccess: closeDialog })}
        onCancel={closeDialog}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", marginRight: -spacing.sm },
  text: { flex: 1 },
});
