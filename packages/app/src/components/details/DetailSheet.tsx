import type { LatLon } from "@toposcope/shared/geo";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../hooks/useFormat";
import { useIsNarrowScreen } from "../../hooks/useIsNarrowScreen";
import { spacing } from "../../theme";
import { RouteHereButton } from "../planner/RouteHereButton";
import { ButtonRow, IconButton, ListRow, Sheet, Skeleton, Text } from "../ui";

/** Leaves the upper part of the map in view, where the camera frames the selection. */
const COLLAPSED_HEIGHT = "64%";
const MAX_LARGE_TITLE_LENGTH = 20;

export interface SheetCallbacks {
  onClose: () => void;
  onHeightChange?: (height: number) => void;
}

interface DetailSheetProps extends SheetCallbacks {
  /** The prefix of the test IDs: `peak-sheet`, `peak-name`, `peak-close`. */
  kind: "peak" | "hut" | "cable-car" | "place" | "point";
  title: string;
  /** Null while it loads. */
  subtitle: string | null;
  /** What the common rows and buttons refer to. A route ends exactly at a named location. */
  location: LatLon & { name?: string };
  /** The sheet's own footer button. */
  button?: ReactNode;
  /** The sheet's own rows at the end of the content. */
  rows?: ReactNode;
  children: ReactNode;
}

/** The frame of the peak, hut, cable car, place and point sheets: header, closing rows and footer. */
export function DetailSheet(props: DetailSheetProps) {
  const { kind, location, button, rows, children, onClose, onHeightChange } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const coordinates = format.coordinates(location);

  return (
    <Sheet
      isOpen
      collapsedHeight={COLLAPSED_HEIGHT}
      footer={
        <ButtonRow>
          {button}
          <RouteHereButton destination={location} />
        </ButtonRow>
      }
      onClose={onClose}
      onHeightChange={onHeightChange}
      testID={`${kind}-sheet`}
    >
      <DetailHeader {...props} />
      {/* The key resets the sections' state when the open sheet changes its subject. */}
      <Fragment key={coordinates}>{children}</Fragment>
      <View>
        {rows}
        <ListRow
          icon="location-outline"
          title={coordinates}
          subtitle={t("details.coordinates")}
          testID="detail-coordinates"
        />
      </View>
    </Sheet>
  );
}

function DetailHeader({ kind, title, subtitle, onClose }: DetailSheetProps) {
  const { t } = useTranslation();
  const hasSmallTitle = useIsNarrowScreen() || title.length > MAX_LARGE_TITLE_LENGTH;

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text
          variant={hasSmallTitle ? "smallTitle" : "title"}
          role="heading"
          style={styles.title}
          testID={`${kind}-name`}
        >
          {title}
        </Text>
        <IconButton
          icon="close"
          color="caption"
          accessibilityLabel={t("common.close")}
          onPress={onClose}
          style={styles.closeButton}
          testID={`${kind}-close`}
        />
      </View>
      {subtitle === null && <Skeleton width={160} height={20} />}
      {subtitle ? <Text variant="subtitle">{subtitle}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, marginBottom: -spacing.xs },
  titleRow: { flexDirection: "row", alignItems: "flex-start" },
  title: { flex: 1, alignSelf: "center" },
  closeButton: { marginVertical: -5, marginRight: -spacing.md },
});
