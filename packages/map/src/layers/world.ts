import type { MultiPolygon, Position } from "geojson";
import type { LayerSpecification } from "maplibre-gl";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import countriesJson from "world-atlas/countries-110m.json";

import type { Palette } from "../style/palette";

/** The outline is accurate to some tens of kilometres, and would mislead in a closer view. */
const MAX_WORLD_ZOOM = 7;
const ANTARCTIC_LATITUDE_DEG = -60;

/** The source's rings are spherical, and jump by 360° at the antimeridian. */
function unwrapRing(ring: Position[]): Position[] {
  const [firstLon = 0, firstLat = 0] = ring[0] ?? [];
  if (firstLat < ANTARCTIC_LATITUDE_DEG) return ring;
  return ring.map(([lon = 0, lat = 0]) => [lon - 360 * Math.round((lon - firstLon) / 360), lat]);
}

function decodeCountries(): MultiPolygon {
  // TypeScript widens the "type" fields of imported JSON to string.
  const topology = countriesJson as unknown as Topology<{ countries: GeometryCollection }>;
  const polygons = feature(topology, topology.objects.countries).features.flatMap(
    ({ geometry }) => {
      if (geometry.type === "Polygon") return [geometry.coordinates];
      return geometry.type === "MultiPolygon" ? geometry.coordinates : [];
    },
  );
  return { type: "MultiPolygon", coordinates: polygons.map((rings) => rings.map(unwrapRing)) };
}

/** Natural Earth's countries (public domain), which are part of the page and need no connection. */
export const WORLD_OUTLINE = decodeCountries();

/** These lie beneath the relief, so they show only where no terrain tile has loaded. */
export function createWorldLayers(palette: Palette): LayerSpecification[] {
  const outline = { source: "world", maxzoom: MAX_WORLD_ZOOM };

  return [
    {
      id: "world-sea",
      type: "background",
      maxzoom: MAX_WORLD_ZOOM,
      paint: { "background-color": palette.water },
    },
    { id: "world-land", type: "fill", ...outline, paint: { "fill-color": palette.grass } },
    {
      id: "world-borders",
      type: "line",
      ...outline,
      paint: { "line-color": palette.roadCasing, "line-opacity": 0.5, "line-width": 0.75 },
    },
  ];
}
