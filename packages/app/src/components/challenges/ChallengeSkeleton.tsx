import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { radii } from "../../theme";
import { ListSkeleton, SectionHeading, Skeleton } from "../ui";

export function ChallengeSkeleton() {
  const { t } = useTranslation();

  return (
    <>
      <Skeleton height={296} radius={radii.sheet} />
      <View>
        <SectionHeading title={t("challenges.targets.title")} />
        <ListSkeleton rowCount={5} />
      </View>
    </>
  );
}
