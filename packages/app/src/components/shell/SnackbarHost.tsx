import { useTranslation } from "react-i18next";
import { Portal, Snackbar } from "react-native-paper";

import { hideSnackbar, useSnackbarStore } from "../../stores/snackbarStore";
import { createStyles, radii, sizes, spacing, typography } from "../../theme";
import { Text } from "../ui";

export function SnackbarHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { content, sequenceNumber, isVisible } = useSnackbarStore();
  if (!content) return null;

  const { message, onUndo } = content;
  // A new key mounts a new portal, which stacks above any open sheet.
  return (
    <Portal key={sequenceNumber}>
      <Snackbar
        visible={isVisible}
        onDismiss={hideSnackbar}
        duration={onUndo ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
        action={
          onUndo && {
            label: t("common.undo"),
            onPress: onUndo,
            labelStyle: styles.undoLabel,
            testID: "snackbar-undo",
          }
        }
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
        testID="snackbar"
      >
        <Text variant="subtitle" color="onInverse">
          {message}
        </Text>
      </Snackbar>
    </Portal>
  );
}

const useStyles = createStyles(() => ({
  // Clears the tab bar or a screen's footer button.
  wrapper: { bottom: sizes.button + spacing.lg, paddingHorizontal: spacing.sm },
  snackbar: { borderRadius: radii.card },
  undoLabel: { ...typography.row, marginVertical: spacing.md },
}));
