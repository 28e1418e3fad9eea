import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Target } from "../../challenges/challengeStatus";
import { usePendingText } from "../../hooks/challenges/usePendingText";
import { useFormat } from "../../hooks/useFormat";
import { showOnMap } from "../../stores/selectionStore";
import { radii, spacing, useTheme, type ColorName } from "../../theme";
import { joinFacts } from "../details/detailText";
import { Icon, ListRow, SectionHeading, Text, type IconName } from "../ui";

interface TileStyle {
  foreground: ColorName;
  background: ColorName;
  /** Replaces the target's number. */
  icon?: IconName;
}

const TILE_STYLES: Record<Target["state"], TileStyle> = {
  open: { foreground: "textSecondary", background: "card" },
  pending: { foreground: "info", background: "infoTint", icon: "sync" },
  counted: { foreground: "primary", background: "successTint", icon: "checkmark-circle" },
  refused: { foreground: "warning", background: "warningTint", icon: "warning" },
};

interface TargetListProps {
  targets: Target[];
  isClosed: boolean;
  now: Date;
}

export function TargetList({ targets, isClosed, now }: TargetListProps) {
  const { t } = useTranslation();

  return (
    <View>
      <SectionHeading title={t("challenges.targets.title")} />
      {!isClosed && targets.every(({ state }) => state === "open") && (
        <Text style={styles.hint}>{t("challenges.targets.hint")}</Text>
      )}
      {targets.map((target) => (
        <TargetRow key={target.number} target={target} now={now} />
      ))}
    </View>
  );
}

function TargetRow({ target, now }: { target: Target; now: Date }) {
  const { colors } = useTheme();
  const format = useFormat();
  const statusText = useStatusText(target, now);
  const { peak } = target;
  const elevationText = peak.elevationM === null ? null : format.elevation(peak.elevationM).text;
  const { foreground, background, icon } = TILE_STYLES[target.state];

  return (
    <ListRow
      title={peak.name}
      subtitle={joinFacts([elevationText, statusText])}
      leading={
        <View aria-hidden style={[styles.tile, { backgroundColor: colors[background] }]}>
          {icon ? (
            <Icon name={icon} color={foreground} />
          ) : (
            <Text variant="heading" color={foreground} allowFontScaling={false}>
              {target.number}
            </Text>
          )}
        </View>
      }
      onPress={() => showOnMap({ kind: "peak", ...peak })}
      testID={`challenge-target-${peak.id}`}
    />
  );
}

function useStatusText(target: Target, now: Date): string | null {
  const { t } = useTranslation();
  const pendingText = usePendingText();

  switch (target.state) {
    case "open":
      return null;
    case "pending":
      return pendingText;
    case "refused":
      return t("challenges.targets.refused");
    case "counted":
      return dayjs(target.climbedAt).isSame(now, "day")
        ? t("challenges.targets.countedToday")
        : t("challenges.targets.counted", { date: dayjs(target.climbedAt).format("D MMM") });
  }
}

const styles = StyleSheet.create({
  hint: { marginBottom: spacing.xs },
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
});
