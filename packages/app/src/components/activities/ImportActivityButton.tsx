import { useMutation } from "@tanstack/react-query";
import { readGpxFile, type Gpx } from "@toposcope/shared/gpx";
import type { ActivityType } from "@toposcope/shared/tracking";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useImportActivity } from "../../hooks/activities/useActivityActions";
import { useGpxErrorText } from "../../hooks/useGpxErrorText";
import { useServices } from "../../providers/ServicesContext";
import { sizes } from "../../theme";
import { getGpxStartTimeMs } from "../../tracking/activityGpx";
import { getDefaultActivityName } from "../../tracking/activityName";
import { ActivityTypePicker } from "../tracking/ActivityTypePicker";
import { Button, Dialog, ErrorBanner, IconButton, Sheet, Spinner, Text } from "../ui";

/** Reads a GPX file, then asks for the activity type, on which its statistics depend. */
export function ImportActivityButton() {
  const { t } = useTranslation();
  const { files } = useServices();
  const getGpxErrorText = useGpxErrorText();
  const {
    data: file,
    error,
    isPending,
    mutate: pickFile,
    reset,
  } = useMutation({
    async mutationFn() {
      const document = await files.pickDocument();
      const gpx = document && (await readGpxFile(document));
      return gpx && { gpx, startTimeMs: getGpxStartTimeMs(gpx) };
    },
  });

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
      {file && file.startTimeMs !== null && (
        <ImportSheet gpx={file.gpx} startTimeMs={file.startTimeMs} onClose={reset} />
      )}
      <Dialog
        isOpen={error !== null || file?.startTimeMs === null}
        title={t("gpx.importFailed")}
        message={error ? getGpxErrorText(error) : t("activities.import.noTimes")}
        onDismiss={reset}
      >
        <Button
          variant="secondary"
          label={t("common.close")}
          onPress={reset}
          testID="dialog-cancel"
        />
      </Dialog>
    </View>
  );
}

interface ImportSheetProps {
  gpx: Gpx;
  startTimeMs: number;
  onClose: () => void;
}

function ImportSheet({ gpx, startTimeMs, onClose }: ImportSheetProps) {
  const { t } = useTranslation();
  const [type, setType] = useState<ActivityType>("hike");
  const name = gpx.name ?? getDefaultActivityName(type, new Date(startTimeMs));
  const { error, isPending, mutate: importGpx } = useImportActivity(gpx, name);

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
