import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, radii, sizes, spacing } from "../../theme";
import { MapButton } from "../ui";

interface IllustratedScreenProps {
  /** Fills the height that the panel leaves. */
  illustration: ReactNode;
  /** The panel's content, which scrolls when it does not fit. */
  children: ReactNode;
  footer: ReactNode;
  onClose?: () => void;
  testID?: string;
}

/** A full-bleed picture above a panel with a fixed footer. */
export function IllustratedScreen({
  illustration,
  children,
  footer,
  onClose,
  testID,
}: IllustratedScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.screen} testID={testID}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <View aria-hidden style={styles.illustration}>
          {illustration}
        </View>
        <View style={styles.closeButton}>
          {onClose && (
            <MapButton
              icon="close"
              accessibilityLabel={t("common.close")}
              onPress={onClose}
              testID="screen-close"
            />
          )}
        </View>
      </View>
      <View style={styles.panel}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
          {footer}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: { flexGrow: 1, alignItems: "flex-end" },
  illustration: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: -radii.sheet,
    left: 0,
    overflow: "hidden",
  },
  closeButton: { height: sizes.mapButton, marginVertical: spacing.sm, marginRight: spacing.lg },
  panel: {
    flexShrink: 1,
    overflow: "hidden",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingTop: spacing.xl, paddingHorizontal: spacing.screen },
  footer: { paddingTop: spacing.lg, paddingHorizontal: spacing.screen },
}));
