import type { MapPadding } from "@toposcope/map/mapProtocol";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCoverage } from "../../hooks/useCoverage";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { createStyles, sizes, spacing } from "../../theme";
import { Button, Dialog, Text, Touchable } from "../ui";
import { MapOverlay } from "./MapOverlay";

/** In a lower strip of map, as above an expanded sheet, the credits would lie beneath a banner. */
const MIN_UNCOVERED_HEIGHT = 84;

/** One line of credits in the bottom left corner. A tap shows them in full. */
export function MapAttribution({ padding: { top, bottom } }: { padding: MapPadding }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const attributions = useCoverage().data?.attributions ?? [];
  const [{ height: mapHeight }, handleLayout] = useLayoutSize();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  if (attributions.length === 0) return null;
  return (
    <>
      <View onLayout={handleLayout} style={styles.mapArea}>
        {mapHeight - top - bottom >= MIN_UNCOVERED_HEIGHT && (
          <Touchable
            aria-label={t("map.credits")}
            onPress={() => setIsOpen(true)}
            style={[styles.target, { bottom }]}
            testID="map-attribution"
          >
            <MapOverlay>
              <View style={styles.backdrop} />
              <Text
                variant="caption"
                numberOfLines={1}
                allowFontScaling={false}
                style={styles.text}
              >
                {attributions.join(" · ")}
              </Text>
            </MapOverlay>
          </Touchable>
        )}
      </View>
      <Dialog
        isOpen={isOpen}
        title={t("map.credits")}
        message={attributions.join("\n")}
        onDismiss={closeDialog}
      >
        <Button variant="secondary" label={t("common.close")} onPress={closeDialog} />
      </Dialog>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  mapArea: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  target: {
    position: "absolute",
    left: spacing.md,
    maxWidth: "92%",
    height: sizes.touchTarget,
    justifyContent: "flex-end",
    paddingBottom: spacing.xs,
  },
  backdrop: {
    position: "absolute",
    inset: 0,
    borderRadius: spacing.xs,
    backgroundColor: colors.surface,
    opacity: 0.7,
  },
  text: { paddingHorizontal: spacing.xs, fontSize: 10, lineHeight: 14, color: colors.text },
}));
