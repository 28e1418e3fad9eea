import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { Modal, Portal } from "react-native-paper";

import { createStyles, radii, spacing } from "../../theme";
import { Text } from "./Text";

interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  /** The dialog's content and buttons, stacked with a gap. They mount each time it opens. */
  children: ReactNode;
  /** Called on a backdrop press and Android's back button. Without it, only a button closes. */
  onDismiss?: () => void;
  /** Set to false where a stray tap would discard typed text. */
  dismissesOnBackdropPress?: boolean;
  testID?: string;
}

export function Dialog({
  isOpen,
  title,
  message,
  children,
  onDismiss,
  dismissesOnBackdropPress = true,
  testID = "dialog",
}: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!isOpen) return null;

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            onDismiss={onDismiss}
            dismissable={onDismiss !== undefined && dismissesOnBackdropPress}
            dismissableBackButton={onDismiss !== undefined}
            overlayAccessibilityLabel={t("common.close")}
            contentContainerStyle={styles.dialog}
            testID={testID}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              <View style={styles.text}>
                <Text variant="smallTitle" role="heading">
                  {title}
                </Text>
                {message !== undefined && <Text>{message}</Text>}
              </View>
              {children}
            </ScrollView>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  dialog: {
    maxHeight: "94%",
    marginHorizontal: spacing.screen,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.screen, padding: spacing.xl },
  text: { gap: spacing.sm },
}));
