import type { ScreenRect } from "@toposcope/map/mapProtocol";
import { createContext, use, useEffect, useMemo, useRef, useState, type RefObject } from "react";
import { View, type ViewProps } from "react-native";
import { useDebouncedCallback } from "use-debounce";

import { FontScaleLimit } from "../ui";

interface OverlayRegistry {
  views: Set<View>;
  scheduleMeasurement: () => void;
}

const MEASUREMENT_DELAY_MS = 30;

export const OverlayRegistryContext = createContext<OverlayRegistry | null>(null);

function measureView(view: View): Promise<ScreenRect> {
  return new Promise((resolve) =>
    view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
  );
}

/** Tracks the rectangles that `MapOverlay`s cover, relative to the map's view. */
export function useOverlayRegistry(mapViewRef: RefObject<View | null>) {
  const [views] = useState(() => new Set<View>());
  const [rects, setRects] = useState<ScreenRect[]>([]);

  const scheduleMeasurement = useDebouncedCallback(async () => {
    if (!mapViewRef.current) return;
    const [origin, overlays] = await Promise.all([
      measureView(mapViewRef.current),
      Promise.all([...views].map(measureView)),
    ]);
    setRects(
      overlays
        .filter(({ width, height }) => width > 0 && height > 0)
        .map((rect) => ({ ...rect, x: rect.x - origin.x, y: rect.y - origin.y })),
    );
  }, MEASUREMENT_DELAY_MS);

  const registry = useMemo(
    (): OverlayRegistry => ({ views, scheduleMeasurement: () => void scheduleMeasurement() }),
    [scheduleMeasurement, views],
  );
  return { rects, registry };
}

/** A view among the children of a `TerrainMap`. The map keeps its labels out from under it. */
export function MapOverlay(props: Omit<ViewProps, "onLayout">) {
  const registry = use(OverlayRegistryContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!registry || !view) return;
    registry.views.add(view);
    return () => {
      registry.views.delete(view);
      registry.scheduleMeasurement();
    };
  }, [registry]);

  return (
    <FontScaleLimit>
      <View
        ref={viewRef}
        pointerEvents="box-none"
        onLayout={registry?.scheduleMeasurement}
        {...props}
      />
    </FontScaleLimit>
  );
}
