import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSettingsStore } from "../../stores/settingsStore";
import { spacing } from "../../theme";
import { SegmentedControl, Text } from "../ui";
import { SettingsCard } from "./SettingsCard";

const UNIT_SYSTEMS = ["metric", "imperial"] as const;
const THEME_PREFERENCES = ["system", "light", "dark"] as const;

export function PreferencesCard() {
  const { t } = useTranslation();
  const { unitSystem, themePreference, setUnitSystem, setThemePreference } = useSettingsStore();

  return (
    <SettingsCard title={t("settings.display")}>
      <View style={styles.preference}>
        <Text variant="row">{t("settings.units.title")}</Text>
        <SegmentedControl
          accessibilityLabel={t("settings.units.title")}
          options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
          value={unitSystem}
          onChange={setUnitSystem}
          testID="settings-units"
        />
      </View>
      <View style={styles.preference}>
        <Text variant="row">{t("settings.theme.title")}</Text>
        <SegmentedControl
          accessibilityLabel={t("settings.theme.title")}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.theme.${value}`),
          }))}
          value={themePreference}
          onChange={setThemePreference}
          testID="settings-theme"
        />
      </View>
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  preference: { gap: spacing.sm, paddingVertical: spacing.md },
});
