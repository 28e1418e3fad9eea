import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_ACTIVITY_NAME_LENGTH, type Activity } from "../../db/user/activities";
import { useRenameActivity } from "../../hooks/activities/useActivityActions";
import { useServices } from "../../providers/ServicesContext";
import { spacing } from "../../theme";
import { joinFacts } from "../details/detailText";
import { IconButton, RenameDialog, Text } from "../ui";
import { formatDayAndTime } from "./activityDates";
import { SummitCountChip } from "./SummitCountChip";

const MAX_LARGE_TITLE_LENGTH = 18;

/** It does not render again during a replay. */
export const ActivityHeader = memo(function ActivityHeader({ activity }: { activity: Activity }) {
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
    <View>
      <View style={styles.titleRow}>
        <Text
          variant={activity.name.length > MAX_LARGE_TITLE_LENGTH ? "smallTitle" : "title"}
          role="heading"
          style={styles.title}
          testID="activity-name"
        >
          {activity.name}
        </Text>
        <IconButton
          icon="create-outline"
          color="caption"
          accessibilityLabel={t("common.rename")}
          onPress={() => setIsRenaming(true)}
          style={styles.rename}
          testID="activity-rename"
        />
      </View>
      <View style={styles.details}>
        <Text variant="subtitle">{joinFacts(details)}</Text>
        <SummitCountChip activityId={activity.id} />
      </View>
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
});

const styles = StyleSheet.create({
  titleRow: { flexDirection: "row" },
  title: { flex: 1 },
  rename: { marginVertical: -spacing.xs, marginRight: -spacing.sm },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
