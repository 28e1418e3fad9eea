import { useCatalogPreload } from "../../hooks/search/useCatalogPreload";
import { usePosition } from "../../hooks/usePosition";
import { useSettledMapCenter } from "./useSettledMapCenter";

/** Keeps the viewed area and the user's surroundings searchable offline. A child of `TerrainMap`. */
export function CatalogPreloader() {
  useCatalogPreload([useSettledMapCenter()]);
  useCatalogPreload([usePosition().position]);
  return null;
}
