import { ACTIVITY_TYPES, type ActivityType } from "@toposcope/shared/tracking";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyles, radii, spacing } from "../../theme";
import { Icon, Text, Touchable } from "../ui";
import { ACTIVITY_ICONS } from "./trackingIcons";

interface ActivityTypePickerProps {
  value: ActivityType;
  onChange: (type: ActivityType) => void;
}

export function ActivityTypePicker({ value, onChange }: ActivityTypePickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={t("tracking.activityType")} style={styles.row}>
      {ACTIVITY_TYPES.map((type) => {
        const isSelected = type === value;
        const color = isSelected ? "primary" : "caption";
        return (
          <Touchable
            key={type}
            role="radio"
            aria-label={t(`tracking.types.${type}`)}
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[styles.tile, isSelected && styles.selectedTile]}
            testID={`activity-type-${type}`}
          >
            <Icon name={ACTIVITY_ICONS[type]} size={24} color={color} />
            <Text variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {t(`tracking.types.${type}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
