import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { CODE_LENGTH } from "../../account/signInCode";
import { createStyles, radii, spacing, useTheme } from "../../theme";
import { Spinner, Text } from "../ui";

interface CodeFieldProps {
  code: string;
  onChange: (text: string) => void;
  error?: string;
  isChecking: boolean;
  disabled: boolean;
}

/** A box per digit, beneath one invisible input that receives typing, paste and autofill. */
export function CodeField({ code, onChange, error, isChecking, disabled }: CodeFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();

  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary" aria-hidden>
        {t("signIn.code.label")}
      </Text>
      <View>
        <View aria-hidden style={[styles.row, disabled && styles.disabled]}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === code.length && !disabled && styles.currentBox,
                error !== undefined && styles.invalidBox,
              ]}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </View>
        {!disabled && (
          <TextInput
            aria-label={t("signIn.code.label")}
            accessibilityHint={error}
            value={code}
            onChangeText={onChange}
            autoComplete="one-time-code"
            autoFocus
            caretHidden
            inputMode="numeric"
            keyboardAppearance={isDark ? "dark" : "light"}
            style={[StyleSheet.absoluteFill, styles.input]}
            testID="sign-in-code"
          />
        )}
      </View>
      {error !== undefined && (
        <Text variant="caption" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {isChecking && (
        <View style={styles.row}>
          <Spinner color="caption" />
          <Text variant="caption">{t("signIn.code.checking")}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  disabled: { opacity: 0.45 },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  currentBox: { borderColor: colors.primary, backgroundColor: colors.background },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: "transparent" },
}));
