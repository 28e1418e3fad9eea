import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCoverage } from "../../hooks/useCoverage";
import { createStyles, sizes, spacing } from "../../theme";
import { Button, Dialog, Text, Touchable } from "../ui";
import { MapOverlay } from "./MapOverlay";

/** One line of credits in the bottom left corner. A tap shows them in full. */
export function MapAttribution({ bottom }: { bottom: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const attributions = useCoverage().data?.attributions ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  if (attributions.length === 0) return null;
  return (
    <>
      <Touchable
        aria-label={t("map.credits")}
        onPress={() => setIsOpen(true)}
        style={[styles.target, { bottom }]}
        testID="map-attribution"
      >
        <MapOverlay>
          <Text variant="caption" numberOfLines={1} allowFontScaling={false} style={styles.text}>
            {attributions.join(" · ")}
          </Text>
        </MapOverlay>
      </Touchable>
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
  target: {
    position: "absolute",
    left: spacing.md,
    maxWidth: "70%",
    height: sizes.touchTarget,
    justifyContent: "flex-end",
    paddingBottom: 2,
  },
  text: {
    fontSize: 10,
    color: colors.text,
    textShadowColor: colors.background,
    textShadowRadius: 3,
  },
}));
