import type { RouteSection } from "@toposcope/shared/route";
import { useTranslation } from "react-i18next";

import { InstructionBar } from "./InstructionBar";
import { useSectionText } from "./useSectionText";

interface SectionBarProps {
  sections: RouteSection[];
  section: RouteSection;
  onChange: (section: RouteSection | null) => void;
}

/** Names the section that the map shows, and steps to the next one. */
export function SectionBar({ sections, section, onChange }: SectionBarProps) {
  const { t } = useTranslation();
  const describeSection = useSectionText();
  const { title, extent } = describeSection(section);
  const nextSection = sections[(sections.indexOf(section) + 1) % sections.length]!;

  return (
    <InstructionBar
      title={title}
      hint={extent}
      actions={[
        {
          icon: "arrow-forward",
          accessibilityLabel: t("routes.sections.next"),
          onPress: () => onChange(nextSection),
          testID: "route-section-next",
        },
        {
          icon: "close",
          accessibilityLabel: t("common.close"),
          onPress: () => onChange(null),
          testID: "route-section-close",
        },
      ]}
    />
  );
}
