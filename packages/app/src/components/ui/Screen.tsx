import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, spacing } from "../../theme";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

interface ScreenProps extends ScreenHeaderProps {
  /** Stacked with a gap, inside the screen margin, in a scroll view. */
  children: ReactNode;
  /** Actions that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set to false for a list, which then fills the screen and sets its own padding. */
  isScrollable?: boolean;
  testID?: string;
}

/** The frame of a screen that is not a full-bleed map or camera. */
export function Screen({
  children,
  footer,
  isScrollable = true,
  testID,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, spacing.lg) };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so it can also cover the padding for it.
      keyboardVerticalOffset={spacing.lg - bottomPadding.paddingBottom}
      style={[styles.screen, { paddingTop: insets.top }]}
      testID={testID}
    >
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.screen },
}));
