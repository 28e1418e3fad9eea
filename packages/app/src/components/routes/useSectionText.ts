import type { RouteSection } from "@toposcope/shared/route";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/useFormat";

/** Returns a function that describes a section in the user's words and units. */
export function useSectionText() {
  const { t } = useTranslation();
  const format = useFormat();

  function formatTitle({ kind, sacGrade }: RouteSection): string {
    if (sacGrade === null) return t(`routes.sections.kinds.${kind}`);
    return t("routes.sections.gradedTrail", {
      grade: sacGrade,
      name: t(`routes.grades.t${sacGrade}.name`),
    });
  }

  function formatTerrain({
    maxSlopeDeg,
    aspectDeg,
    minElevationM,
    maxElevationM,
  }: RouteSection): string {
    const facts: string[] = [];
    if (minElevationM !== null && maxElevationM !== null) {
      const [low, high] = [format.elevation(minElevationM), format.elevation(maxElevationM)];
      facts.push(low.value === high.value ? high.text : `${low.value}–${high.text}`);
    }
    if (aspectDeg !== null)
      facts.push(t("routes.sections.aspect", { direction: format.compassPoint(aspectDeg, 8) }));
    if (maxSlopeDeg !== null)
      facts.push(t("routes.sections.slope", { degrees: format.number(maxSlopeDeg) }));
    return facts.join(" · ");
  }

  return (section: RouteSection) => ({
    title: formatTitle(section),
    extent: t(section.startM === 0 ? "routes.sections.atStart" : "routes.sections.position", {
      length: format.distance(section.lengthM).text,
      distance: format.distance(section.startM).text,
    }),
    terrain: formatTerrain(section),
  });
}
