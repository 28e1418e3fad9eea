import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
} from "@gorhom/bottom-sheet";
import { createContext, use, useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, radii, shadows, spacing } from "../../theme";
import { useSheetHeight } from "./useSheetHeight";

export interface SheetPanelProps {
  /** Stacked with a gap, inside the screen margin. Scrolls when taller than the screen. */
  children: ReactNode;
  /** Actions that stay at the bottom edge while the content moves. */
  footer?: ReactNode;
  /** Opens at this height and can be dragged up to its content's height. */
  collapsedHeight?: number | `${number}%`;
  /** Set in a tab screen, where the tab bar already covers the bottom safe area. */
  isAboveTabBar?: boolean;
  /** Reports the height at rest, and 0 on closing, for padding the map beneath the sheet. */
  onHeightChange?: (height: number) => void;
  /** Lets the user drag the sheet off the screen. */
  onClose?: () => void;
  testID?: string;
}

/** Carries the footer to `Footer`. A new `footerComponent` on each render would remount it. */
const FooterContext = createContext<ReactNode>(null);

/** A sheet that is a permanent part of its screen, sized to its content. See also `Sheet`. */
export function SheetPanel({
  children,
  footer,
  collapsedHeight,
  isAboveTabBar = false,
  onHeightChange,
  onClose,
  testID,
}: SheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { animatedPosition, onContainerLayout } = useSheetHeight(onHeightChange);
  const [footerHeight, setFooterHeight] = useState(0);
  const snapPoints = useMemo(
    () => (collapsedHeight ? [collapsedHeight] : undefined),
    [collapsedHeight],
  );
  const topInset = insets.top + spacing.sm;
  const bottomPadding = Math.max(isAboveTabBar ? 0 : insets.bottom, spacing.lg);

  const footerBar = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: bottomPadding }]}
    >
      {footer}
    </View>
  ) : null;

  return (
    <View onLayout={onContainerLayout} onAccessibilityEscape={onClose} style={styles.container}>
      <FooterContext value={footerBar}>
        <BottomSheet
          // An accessible container would hide its children from VoiceOver.
          accessible={false}
          snapPoints={snapPoints}
          topInset={topInset}
          enablePanDownToClose={onClose !== undefined}
          onClose={onClose}
          animatedPosition={animatedPosition}
          footerComponent={Footer}
          backgroundStyle={styles.background}
          handleStyle={styles.handle}
          handleIndicatorStyle={styles.handleIndicator}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[
                styles.content,
                { paddingBottom: footer ? footerHeight + spacing.xs : bottomPadding },
              ]}
              testID={testID}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </FooterContext>
    </View>
  );
}

function Footer(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.high,
  },
  handle: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  handleIndicator: { width: 36, height: 4, backgroundColor: colors.track },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    backgroundColor: colors.surface,
  },
}));
