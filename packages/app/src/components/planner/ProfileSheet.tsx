import {
  SAC_GRADES,
  TRAVEL_MODES,
  type RoutingProfile,
  type SacGrade,
} from "@toposcope/shared/route";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { spacing } from "../../theme";
import { MODE_ICONS } from "../routes/ProfileChip";
import { Button, Card, ListRow, SectionHeading, SegmentedControl, Sheet, Text } from "../ui";

interface ProfileFormProps {
  profile: RoutingProfile;
  onChange: (profile: RoutingProfile) => void;
}

interface ProfileSheetProps extends ProfileFormProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ProfileSheet({ isOpen, onClose, profile, onChange }: ProfileSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet
      hasBackdrop
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label={t("planner.profile.done")} onPress={onClose} testID="profile-done" />}
      testID="profile-sheet"
    >
      <Text variant="smallTitle" role="heading">
        {t("planner.profile.title")}
      </Text>
      <SegmentedControl
        options={TRAVEL_MODES.map((mode) => ({
          value: mode,
          label: t(`planner.profile.modes.${mode}`),
          icon: MODE_ICONS[mode],
        }))}
        value={profile.mode}
        onChange={(mode) => onChange({ ...profile, mode })}
        accessibilityLabel={t("planner.profile.title")}
        testID="profile-mode"
      />
      {profile.mode === "hike" ? (
        <HikeOptions profile={profile} onChange={onChange} />
      ) : (
        <Text>{t(`planner.profile.descriptions.${profile.mode}`)}</Text>
      )}
    </Sheet>
  );
}

function HikeOptions({ profile, onChange }: ProfileFormProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.options}>
      <SectionHeading title={t("planner.profile.hardestTrail")} />
      <SegmentedControl
        options={SAC_GRADES.map((grade) => ({
          value: String(grade),
          label: t("planner.profile.grade", { grade }),
        }))}
        value={String(profile.maxSacGrade)}
        onChange={(grade) => onChange({ ...profile, maxSacGrade: Number(grade) as SacGrade })}
        accessibilityLabel={t("planner.profile.hardestTrail")}
        testID="profile-grade"
      />
      <Card variant="outlined" style={styles.grade}>
        <Text variant="row">{t(`routes.grades.t${profile.maxSacGrade}.name`)}</Text>
        <Text>{t(`routes.grades.t${profile.maxSacGrade}.description`)}</Text>
      </Card>
      <ListRow
        icon="link"
        title={t("planner.profile.viaFerrata")}
        subtitle={t("planner.profile.viaFerrataHint")}
        onPress={() => onChange({ ...profile, allowsViaFerrata: !profile.allowsViaFerrata })}
        trailing={
          <Switch
            value={profile.allowsViaFerrata}
            onValueChange={(allowsViaFerrata) => onChange({ ...profile, allowsViaFerrata })}
            accessibilityLabel={t("planner.profile.viaFerrata")}
            testID="profile-via-ferrata"
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  // Fits two lines of description, so that choosing a grade does not move the control.
  grade: { minHeight: 96 },
});
