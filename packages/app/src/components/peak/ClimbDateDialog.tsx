import type { LocalDate } from "@toposcope/shared/api";
import dayjs from "dayjs";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useNow } from "../../hooks/useNow";
import { createStyles, radii, spacing } from "../../theme";
import { Dialog, DialogActions, IconButton, Text } from "../ui";

const DATE_FIELDS = [
  { unit: "year", format: "YYYY" },
  { unit: "month", format: "MMMM" },
  { unit: "day", format: "dddd D" },
] as const;

interface ClimbDateDialogProps {
  /** The dates that already have a climb of the peak, which cannot be chosen again. */
  climbedDates: LocalDate[];
  onSave: (climbedAt: Date) => void;
  onCancel: () => void;
}

/** Chooses a day up to today. It starts at yesterday. */
export function ClimbDateDialog({ climbedDates, onSave, onCancel }: ClimbDateDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = dayjs(useNow());
  const [date, setDate] = useState(now.subtract(1, "day"));
  const isDuplicate = climbedDates.some((climbedDate) => date.isSame(climbedDate, "day"));

  function stepDate(stepCount: number, unit: dayjs.ManipulateType) {
    const nextDate = date.add(stepCount, unit);
    setDate(nextDate.isAfter(now) ? now : nextDate);
  }

  return (
    <Dialog isOpen title={t("peak.climbDate.title")} onDismiss={onCancel}>
      <View style={styles.fields}>
        {DATE_FIELDS.map(({ unit, format }) => (
          <View key={unit} style={styles.field}>
            <IconButton
              icon="chevron-back"
              accessibilityLabel={t(`peak.climbDate.previous.${unit}`)}
              onPress={() => stepDate(-1, unit)}
            />
            <Text variant="row" align="center" aria-live="polite" style={styles.value}>
              {date.format(format)}
            </Text>
            <IconButton
              icon="chevron-forward"
              accessibilityLabel={t(`peak.climbDate.next.${unit}`)}
              disabled={date.isSame(now, unit)}
              onPress={() => stepDate(1, unit)}
            />
          </View>
        ))}
        <Text variant="caption" color={isDuplicate ? "danger" : "caption"} aria-live="polite">
          {t(isDuplicate ? "peak.climbDate.duplicate" : "peak.climbs.unverified")}
        </Text>
      </View>
      <DialogActions
        confirmLabel={t("common.save")}
        isConfirmDisabled={isDuplicate}
        onConfirm={() => onSave(date.toDate())}
        onCancel={onCancel}
      />
    </Dialog>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fields: { gap: spacing.sm },
  field: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  value: { flex: 1 },
}));
