import { mergeSamplesByColumn, type ElevationSample } from "@toposcope/shared/route";
import { getSlopeBand, type SlopeBand } from "@toposcope/shared/terrain";
import {
  METERS_PER_FOOT,
  METERS_PER_MILE,
  formatNumber,
  type UnitSystem,
} from "@toposcope/shared/units";
import { scaleLinear } from "d3-scale";
import { area, line } from "d3-shape";

export const CHART_MARGIN = { top: 6, right: 2, bottom: 20, left: 42 };
/** A level route is drawn level, not stretched until its noise fills the chart. */
const MIN_ELEVATION_SPAN_M = 100;
const Y_TICK_SPACING = 28;
const AXIS_UNITS = {
  metric: { elevationUnitM: 1, distanceUnitM: 1000, distanceUnit: "km" },
  imperial: { elevationUnitM: METERS_PER_FOOT, distanceUnitM: METERS_PER_MILE, distanceUnit: "mi" },
};

type SteepBand = Exclude<SlopeBand, "below27">;

export type ChartLayout = ReturnType<typeof computeChartLayout>;

/** Converts samples to SVG paths and axis ticks. The paths have at most one point per pixel. */
export function computeChartLayout(
  allSamples: ElevationSample[],
  { width, height }: { width: number; height: number },
  unitSystem: UnitSystem,
) {
  const { elevationUnitM, distanceUnitM, distanceUnit } = AXIS_UNITS[unitSystem];
  const baselineY = height - CHART_MARGIN.bottom;
  const lengthM = allSamples.at(-1)?.distanceM || 1;
  const distanceDomainM = [0, lengthM];
  const xScale = scaleLinear(distanceDomainM, [
    CHART_MARGIN.left,
    width - CHART_MARGIN.right,
  ]).clamp(true);
  const getX = (sample: ElevationSample) => Math.round(xScale(sample.distanceM));
  const samples = mergeSamplesByColumn(
    allSamples,
    lengthM / Math.max(1, width - CHART_MARGIN.left - CHART_MARGIN.right),
  );
  const elevationDomainM = getElevationDomain(samples);
  const yScale = scaleLinear(elevationDomainM, [baselineY, CHART_MARGIN.top]);
  const getY = (sample: ElevationSample) => yScale(sample.elevationM ?? 0);
  const hasElevation = (sample: ElevationSample) => sample.elevationM !== null;
  const drawArea = area(getX, baselineY, getY).defined(hasElevation);
  const drawLine = line((sample: ElevationSample) => xScale(sample.distanceM), getY).defined(
    hasElevation,
  );

  return {
    xScale,
    yScale,
    linePath: drawLine(samples) ?? "",
    areaPath: drawArea(samples) ?? "",
    bandPaths: [...groupSteepRuns(samples)].map(([band, runs]) => ({
      band,
      path: runs.map((run) => drawArea(run)).join(""),
    })),
    xTicks: listTicks(distanceDomainM, distanceUnitM, 4).map((value, index, values) => ({
      x: xScale(value * distanceUnitM),
      text: index === values.length - 1 ? `${value} ${distanceUnit}` : String(value),
    })),
    yTicks: listTicks(elevationDomainM, elevationUnitM, baselineY / Y_TICK_SPACING).map(
      (value) => ({
        y: yScale(value * elevationUnitM),
        text: formatNumber(value),
      }),
    ),
  };
}

function getElevationDomain(samples: ElevationSample[]): number[] {
  const elevationsM = samples.flatMap(({ elevationM }) => elevationM ?? []);
  if (elevationsM.length === 0) return [0, MIN_ELEVATION_SPAN_M];
  const minM = Math.min(...elevationsM);
  const spanM = Math.max(MIN_ELEVATION_SPAN_M, Math.max(...elevationsM) - minM);
  // The margin below the lowest point leaves room for its slope colour.
  return [minM - 0.12 * spanM, minM + spanM];
}

function listTicks(domainM: number[], unitM: number, tickCount: number): number[] {
  return scaleLinear()
    .domain(domainM.map((valueM) => valueM / unitM))
    .ticks(tickCount);
}

/** A sample's band extends to the next sample. */
function groupSteepRuns(samples: ElevationSample[]): Map<SteepBand, ElevationSample[][]> {
  const runsByBand = new Map<SteepBand, ElevationSample[][]>();
  const bands = samples.map(({ slopeDeg }) => getSlopeBand(slopeDeg ?? 0));
  let startIndex = 0;
  bands.forEach((band, index) => {
    if (band === bands[index + 1]) return;
    if (band !== "below27") {
      runsByBand.set(band, [...(runsByBand.get(band) ?? []), samples.slice(startIndex, index + 2)]);
    }
    startIndex = index + 1;
  });
  return runsByBand;
}
