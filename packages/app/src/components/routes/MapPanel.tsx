import type { ComponentProps } from "react";

import { FontScaleLimit, SheetPanel } from "../ui";

/** A permanent sheet that large text cannot grow over the map and the warnings on it. */
export function MapPanel(props: ComponentProps<typeof SheetPanel>) {
  return (
    <FontScaleLimit>
      <SheetPanel {...props} />
    </FontScaleLimit>
  );
}
