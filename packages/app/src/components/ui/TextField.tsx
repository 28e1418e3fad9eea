import { useState, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { createStyles, fonts, radii, sizes, typography, useTheme } from "../../theme";
import { Text } from "./Text";

interface TextFieldProps extends Omit<TextInputProps, "onFocus" | "onBlur"> {
  label: string;
  /** Shown beneath the field while there is no error. */
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, style, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;

  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        keyboardAppearance={isDark ? "dark" : "light"}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.caption}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, hasError && styles.invalid, style]}
        {...inputProps}
      />
      {hasError && (
        <Text variant="caption" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {!hasError && hint !== undefined && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.control,
    // The border shows focus.
    outlineWidth: 0,
    outlineStyle: "solid",
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: typography.largeBody.fontSize,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.background },
  invalid: { borderColor: colors.danger },
}));
