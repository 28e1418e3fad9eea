import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { MAX_QUERY_LENGTH } from "../../hooks/search/useSearch";
import { createStyles, fonts, radii, sizes, spacing, typography, useTheme } from "../../theme";
import { IconButton } from "../ui";

interface SearchFieldProps {
  text: string;
  placeholder: string;
  autoFocus?: boolean;
  onChange: (text: string) => void;
}

export function SearchField({ text, placeholder, autoFocus = true, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);

  function clearText() {
    onChange("");
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <TextInput
        ref={inputRef}
        value={text}
        onChangeText={onChange}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.3}
        keyboardAppearance={isDark ? "dark" : "light"}
        placeholderTextColor={colors.caption}
        cursorColor={colors.primary}
        style={styles.input}
        testID="search-input"
      />
      {text !== "" && (
        <IconButton
          icon="close-circle"
          color="caption"
          accessibilityLabel={t("search.clearQuery")}
          onPress={clearText}
          testID="search-clear"
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingLeft: spacing.screen,
    // The caret shows focus.
    outlineWidth: 0,
    outlineStyle: "solid",
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.largeBody.fontSize,
  },
}));
