import type { LatLon } from "@toposcope/shared/geo";
import { useTranslation } from "react-i18next";

import { useSearch } from "../../hooks/search/useSearch";
import { useErrorText } from "../../hooks/useErrorText";
import { Banner, EmptyState, ListSkeleton } from "../ui";
import { EntrySection, type EntryListProps } from "./EntrySection";

interface SearchResultsProps extends EntryListProps {
  query: string;
  origin: LatLon | null;
}

/** Everything that depends on the server is below the stored results, so those never move. */
export function SearchResults({ origin, ...listProps }: SearchResultsProps) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { storedEntries, serverEntries, isSearching, serverError, retry } = useSearch(
    listProps.query,
    origin,
  );
  const hasStoredEntries = storedEntries.length > 0;

  return (
    <>
      <EntrySection entries={storedEntries} testID="search-stored" {...listProps} />
      <EntrySection
        title={hasStoredEntries ? t("search.online") : undefined}
        entries={serverEntries}
        testID="search-server"
        {...listProps}
      />
      {isSearching && <ListSkeleton rowCount={hasStoredEntries ? 1 : 4} />}
      {!isSearching && serverError && (
        <Banner
          tone="info"
          icon="cloud-offline"
          title={getErrorText(serverError).title}
          message={t("search.storedOnly")}
          action={{ label: t("common.retry"), onPress: retry }}
          testID="search-stored-only"
        />
      )}
      {!isSearching && !hasStoredEntries && serverEntries.length === 0 && (
        <EmptyState
          icon="search"
          title={t("search.noResults.title")}
          message={t("search.noResults.message")}
          testID="search-no-results"
        />
      )}
    </>
  );
}
