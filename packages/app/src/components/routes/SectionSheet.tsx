import { NO_DATA_COLOR, STEEPNESS_COLORS } from "@toposcope/map/mapProtocol";
import type { RoutePlan, RouteSection, SectionKind } from "@toposcope/shared/route";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { lightTheme, radii } from "../../theme";
import { Icon, IconButton, ListRow, PagedRows, Sheet, Text, type IconName } from "../ui";
import { SheetHeading } from "./RouteOverview";
import type { RouteView } from "./useRouteView";
import { useSectionText } from "./useSectionText";

/** Terrain has the colours of the chart, in both themes. */
const SECTION_BADGES: Record<SectionKind, { icon: IconName; color: string }> = {
  extremeTerrain: { icon: "warning", color: STEEPNESS_COLORS.above40 },
  avalancheTerrain: { icon: "snow", color: STEEPNESS_COLORS["30to35"] },
  viaFerrata: { icon: "link", color: lightTheme.colors.danger },
  difficultTrail: { icon: "trail-sign", color: lightTheme.colors.route },
  unknownDifficulty: { icon: "help", color: NO_DATA_COLOR },
  offTrail: { icon: "footsteps", color: NO_DATA_COLOR },
  gap: { icon: "ellipsis-horizontal", color: NO_DATA_COLOR },
};

export function SectionSheet({ plan, view }: { plan: RoutePlan; view: RouteView }) {
  const { t } = useTranslation();
  const closeSheet = () => view.setIsSectionListOpen(false);

  return (
    <Sheet hasBackdrop isOpen={view.isSectionListOpen} onClose={closeSheet} testID="route-sections">
      <SheetHeading title={t("routes.sections.title")}>
        <IconButton icon="close" accessibilityLabel={t("common.close")} onPress={closeSheet} />
      </SheetHeading>
      <Text variant="caption">{t("routes.sections.disclaimer")}</Text>
      <PagedRows
        items={plan.sections}
        renderRow={(section, index) => (
          <SectionRow
            key={index}
            section={section}
            onPress={() => view.showSection(section)}
            testID={`route-section-${index}`}
          />
        )}
      />
    </Sheet>
  );
}

interface SectionRowProps {
  section: RouteSection;
  onPress: () => void;
  testID: string;
}

function SectionRow({ section, ...rowProps }: SectionRowProps) {
  const describeSection = useSectionText();
  const { title, extent, terrain } = describeSection(section);
  const { icon, color } = SECTION_BADGES[section.kind];

  return (
    <ListRow
      title={title}
      subtitle={extent}
      leading={
        <View style={[styles.badge, { backgroundColor: color }]}>
          <Icon name={icon} color="onInverse" />
        </View>
      }
      {...rowProps}
    >
      {terrain !== "" && <Text variant="caption">{terrain}</Text>}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
});
