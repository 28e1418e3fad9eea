import { useTranslation } from "react-i18next";

import { useIsOnline } from "../useIsOnline";
import { useUser } from "../useUser";

/** Says what a queued climb is waiting for. */
export function usePendingText(): string {
  const { t } = useTranslation();
  const user = useUser();
  const isOnline = useIsOnline();

  if (!user) return t("challenges.sync.signedOut");
  return t(isOnline ? "challenges.sync.waiting" : "challenges.sync.offline");
}
