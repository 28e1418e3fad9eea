import { createContext, type PropsWithChildren } from "react";

import { useIsNarrowScreen } from "../../hooks/useIsNarrowScreen";

const MAX_FONT_SCALE = 1.3;
const MAX_NARROW_SCREEN_FONT_SCALE = 1.15;

export const MaxFontScaleContext = createContext(Infinity);

/** Limits system text scaling in controls that cannot scroll, and would otherwise cover the terrain. */
export function FontScaleLimit({ children }: PropsWithChildren) {
  const maxFontScale = useIsNarrowScreen() ? MAX_NARROW_SCREEN_FONT_SCALE : MAX_FONT_SCALE;

  return <MaxFontScaleContext value={maxFontScale}>{children}</MaxFontScaleContext>;
}
