import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { Portal } from "react-native-paper";
import Animated, { FadeIn, FadeOut, SlideOutDown } from "react-native-reanimated";

import { useBackButton } from "../../hooks/useBackButton";
import { createStyles } from "../../theme";
import { SheetPanel, type SheetPanelProps } from "./SheetPanel";

interface SheetProps extends Omit<SheetPanelProps, "isAboveTabBar"> {
  isOpen: boolean;
  /** Called on a drag down, a backdrop press and Android's back button. Must clear `isOpen`. */
  onClose: () => void;
  /** Dims and blocks the screen. Without it the map above the sheet stays interactive. */
  hasBackdrop?: boolean;
}

/**
 * A dismissible sheet that covers the tab bar, and hides while another screen is focused.
 * Its children render in a portal, so they do not see contexts that the screen provides.
 */
export function Sheet({ isOpen, hasBackdrop = false, ...panelProps }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isVisible = useIsFocused() && isOpen;
  const { onClose } = panelProps;

  useBackButton(isVisible, onClose);

  if (!isVisible) return null;
  return (
    <Portal>
      {hasBackdrop && (
        <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.layer}>
          <Pressable
            role="button"
            aria-label={t("common.close")}
            onPress={onClose}
            style={styles.backdrop}
            testID="sheet-backdrop"
          />
        </Animated.View>
      )}
      <Animated.View exiting={SlideOutDown} pointerEvents="box-none" style={styles.layer}>
        <SheetPanel {...panelProps} />
      </Animated.View>
    </Portal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layer: { position: "absolute", inset: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
