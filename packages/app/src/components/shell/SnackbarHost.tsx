import { Portal, Snackbar } from "react-native-paper";

import { hideSnackbar, useSnackbarStore } from "../../stores/snackbarStore";
import { createStyles, radii, sizes, spacing, typography } from "../../theme";
import { Text } from "../ui";

export function SnackbarHost() {
  const styles = useStyles();
  const { content, sequenceNumber, isVisible } = useSnackbarStore();
  if (!content) return null;

  const { message, action } = content;
  // A new key mounts a new portal, which stacks above any open sheet.
  return (
    <Portal key={sequenceNumber}>
      <Snackbar
        visible={isVisible}
        onDismiss={hideSnackbar}
        duration={action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
        action={action && { ...action, labelStyle: styles.actionLabel, testID: "snackbar-action" }}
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
  actionLabel: { ...typography.row, marginVertical: spacing.md },
}));
