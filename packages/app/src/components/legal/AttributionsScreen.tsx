import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useCoverage } from "../../hooks/useCoverage";
import { Card, EmptyState, ErrorState, ListSkeleton, Screen, Text } from "../ui";

export function AttributionsScreen() {
  const { t } = useTranslation();

  return (
    <Screen
      title={t("legal.attributions.title")}
      onBack={() => router.back()}
      testID="attributions-screen"
    >
      <AttributionList />
    </Screen>
  );
}

function AttributionList() {
  const { t } = useTranslation();
  const { data: coverage, error, refetch } = useCoverage();

  if (!coverage) return error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />;
  if (coverage.attributions.length === 0)
    return <EmptyState icon="map-outline" title={t("legal.attributions.empty")} />;
  return (
    <>
      <Text>{t("legal.attributions.introduction")}</Text>
      {coverage.attributions.map((attribution) => (
        <Card key={attribution}>
          <Text variant="row" selectable>
            {attribution}
          </Text>
        </Card>
      ))}
      <Text variant="caption">{t("legal.attributions.software")}</Text>
    </>
  );
}
