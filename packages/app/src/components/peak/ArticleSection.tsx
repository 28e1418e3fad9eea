import type { ArticleSource } from "@toposcope/shared/api";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { fonts, spacing } from "../../theme";
import { parseWebLink } from "../details/links";
import { openLink } from "../details/openLink";
import { ListRow, SectionHeading, Text, Touchable } from "../ui";

const PREVIEW_LENGTH = 220;
/** Longer than the preview, so that expanding never adds only a few words. */
const MAX_UNCOLLAPSED_LENGTH = 320;

export function ArticleSection({
  extract,
  source,
}: {
  extract: string;
  source: ArticleSource | null;
}) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const link = parseWebLink(source?.url);

  return (
    <View testID="peak-article">
      <SectionHeading title={t("peak.about")} />
      {isExpanded || extract.length <= MAX_UNCOLLAPSED_LENGTH ? (
        <Text>{extract}</Text>
      ) : (
        <Touchable onPress={() => setIsExpanded(true)}>
          <Text>
            {`${extract.slice(0, PREVIEW_LENGTH).replace(/[.,]?\s\S*$/, "")}… `}
            <Text color="primary" style={styles.readMore}>
              {t("peak.readMore")}
            </Text>
          </Text>
        </Touchable>
      )}
      {source && (
        <ListRow
          icon="book-outline"
          title={source.name}
          subtitle={t("peak.articleSource", { license: source.license })}
          onPress={link ? () => openLink(link) : undefined}
          style={styles.source}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readMore: { fontFamily: fonts.semibold },
  source: { marginTop: spacing.sm, marginBottom: -spacing.md },
});
