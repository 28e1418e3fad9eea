import dayjs from "dayjs";
import { useTranslation } from "react-i18next";

import type { CachedQuery } from "../../hooks/useCachedQuery";
import { useErrorText } from "../../hooks/useErrorText";
import { useNow } from "../../hooks/useNow";
import { Banner } from "../ui";
import { formatAge } from "./detailText";
import { IconNote } from "./IconNote";

const MIN_SHOWN_AGE_HOURS = 1;

/** States why a sheet's details are missing, or how old they are. Current details show nothing. */
export function DetailStatus({ query }: { query: CachedQuery<unknown> }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const now = useNow();
  const { fetchedAt, error, refetch } = query;

  if (fetchedAt) {
    if (dayjs(now).diff(fetchedAt, "hour") < MIN_SHOWN_AGE_HOURS) return null;
    const text = t("details.cachedAge", { age: formatAge(fetchedAt, now) });
    return <IconNote icon="time-outline" text={text} testID="detail-age" />;
  }
  if (!error) return null;

  const { cause, title, message } = getErrorText(error);
  return (
    <Banner
      tone="warning"
      title={title}
      message={cause === "notFound" ? message : t("details.loadFailed")}
      action={{ label: t("common.retry"), onPress: refetch, testID: "detail-retry" }}
      testID="detail-error"
    />
  );
}
