import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export interface ScreenHeaderProps {
  title?: string;
  /** Adds a back button. A header with neither this nor `onClose` has a tab's large title. */
  onBack?: () => void;
  /** Adds a close button, for a screen that interrupts a task. */
  onClose?: () => void;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, onBack, onClose, actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const isLarge = !onBack && !onClose;
  if (isLarge && title === undefined) return null;

  return (
    <View style={[styles.header, isLarge && styles.largeHeader]}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t("common.back")}
          onPress={onBack}
          testID="screen-back"
        />
      )}
      {onClose && (
        <IconButton
          icon="close"
          accessibilityLabel={t("common.close")}
          onPress={onClose}
          testID="screen-close"
        />
      )}
      <View style={styles.title}>
        {title !== undefined && (
          <Text
            variant={isLarge ? "largeTitle" : "smallTitle"}
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  largeHeader: { marginTop: spacing.sm, paddingLeft: spacing.screen },
  title: { flex: 1 },
});
