import type { ActivityType, ImportedTrack } from "@toposcope/shared/tracking";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useImportActivity, usePickTrack } from "../../hooks/activities/useActivityActions";
import { sizes } from "../../theme";
import { getDefaultActivityName } from "../../tracking/activityName";
import { ImportErrorDialog } from "../routes/ImportErrorDialog";
import { ActivityTypePicker } from "../tracking/ActivityTypePicker";
import { Button, ErrorBanner, IconButton, Sheet, Spinner, Text } from "../ui";

/** Reads a GPX file, then asks for the activity type, on which its statistics depend. */
export function ImportActivityButton() {
  const { t } = useTranslation();
  const { data: track, error, isPending, mutate: pickFile, reset } = usePickTrack();

  return (
    <View style={styles.button}>
      {isPending ? (
        <Spinner color="text" />
      ) : (
        <IconButton
          icon="download-outline"
          accessibilityLabel={t("gpx.import")}
          onPress={pickFile}
          testID="activities-import"
        />
      )}
      {track && <ImportSheet track={track} onClose={reset} />}
      {error && <ImportErrorDialog error={error} onClose={reset} />}
    </View>
  );
}

function ImportSheet({ track, onClose }: { track: ImportedTrack; onClose: () => void }) {
  const { t } = useTranslation();
  const [type, setType] = useState<ActivityType>("hike");
  const name = track.name ?? getDefaultActivityName(type, new Date(track.fixes[0]!.t));
  const { error, isPending, mutate: importGpx } = useImportActivity(track, name);

  return (
    <Sheet
      isOpen
      hasBackdrop
      onClose={onClose}
      footer={
        <Button
          label={t("activities.import.confirm")}
          isLoading={isPending}
          onPress={() => importGpx(type, { onSuccess: onClose })}
          testID="activities-import-confirm"
        />
      }
    >
      <View>
        <Text variant="smallTitle" role="heading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="subtitle">{t("activities.import.title")}</Text>
      </View>
      <ActivityTypePicker value={type} onChange={setType} />
      {error && <ErrorBanner error={error} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, alignItems: "center" },
});
