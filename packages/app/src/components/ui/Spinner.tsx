import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useTheme, type ColorName } from "../../theme";

export function Spinner({ color = "primary" }: { color?: ColorName }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return <ActivityIndicator color={colors[color]} aria-label={t("common.loading")} />;
}
