import { Linking } from "react-native";

import { i18n } from "../../i18n";
import { showSnackbar } from "../../stores/snackbarStore";
import type { ExternalLink } from "./links";

export function openLink({ url }: Pick<ExternalLink, "url">): void {
  Linking.openURL(url).catch(() => showSnackbar({ message: i18n.t("details.linkFailed") }));
}
