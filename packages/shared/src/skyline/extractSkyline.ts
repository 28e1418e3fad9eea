import type { Point } from "../finder";
import type { Evidence } from "./evidence";
import { eraseStraightEdge } from "./straightEdge";

/** The cost of moving one row between adjacent columns, in edge scores. */
const STEP_COST = 0.12;
/** A column whose edge scores less has cloud, glare or the image's border in place of a skyline. */
const MIN_EDGE_SCORE = 0.3;

export interface SkyModel {
  /** The cost of each textured pixel above the skyline. */
  clutterCost: number;
  invertedEdgeWeight: number;
}

/** The first passes beneath clouds and cables. The second finds snowy and faint ridges. */
export const SKY_MODELS: SkyModel[] = [
  { clutterCost: 0.005, invertedEdgeWeight: 0.7 },
  { clutterCost: 0.03, invertedEdgeWeight: 1 },
];

/** Yields the lines that can be the skyline, the most likely first. Modifies `evidence`. */
export function* generateSkylines(evidence: Evidence): Generator<Point[]> {
  const [firstModel, ...otherModels] = SKY_MODELS;
  const firstSkyline = extractSkyline(evidence, firstModel!);
  yield firstSkyline;
  for (const skyModel of otherModels) yield extractSkyline(evidence, skyModel);
  if (eraseStraightEdge(evidence, firstSkyline)) yield extractSkyline(evidence, firstModel!);
}

/** Returns the skyline's points from left to right, in the columns where it is distinct. */
export function extractSkyline(evidence: Evidence, skyModel: SkyModel): Point[] {
  const { height, contrasts, edgeScores } = evidence;
  const points: Point[] = [];
  findCheapestPath(evidence, skyModel).forEach((row, column) => {
    const index = column * height + row;
    if (Math.abs(edgeScores[index]!) < MIN_EDGE_SCORE) return;

    const above = contrasts[index - 1]!;
    const below = contrasts[index + 1]!;
    const centroidOffset = (below - above) / (above + contrasts[index]! + below);
    points.push({ x: column + 0.5, y: row + centroidOffset });
  });
  return points;
}

/** Returns one row for each column, by dynamic programming. */
function findCheapestPath(
  evidence: Evidence,
  { clutterCost, invertedEdgeWeight }: SkyModel,
): Uint16Array {
  const { width, height, edgeScores, clutterCounts } = evidence;
  const costs = new Float64Array(height);
  const previousRows = new Uint16Array(width * height);
  for (let start = 0; start < width * height; start += height) {
    relaxSteps(costs, previousRows.subarray(start, start + height));
    for (let row = 0; row < height; row++) {
      const signedScore = edgeScores[start + row]!;
      const score = Math.max(signedScore, -signedScore * invertedEdgeWeight);
      costs[row]! += clutterCost * clutterCounts[start + row]! - score;
    }
  }

  const rows = new Uint16Array(width);
  let row = costs.indexOf(Math.min(...costs));
  for (let column = width - 1; column >= 0; column--) {
    rows[column] = row;
    row = previousRows[column * height + row]!;
  }
  return rows;
}

/** Lowers each cost to that of the best row to step from: an L1 distance transform. */
function relaxSteps(costs: Float64Array, sourceRows: Uint16Array): void {
  for (let row = 1; row < costs.length; row++) {
    sourceRows[row] = row;
    if (costs[row - 1]! + STEP_COST >= costs[row]!) continue;
    costs[row] = costs[row - 1]! + STEP_COST;
    sourceRows[row] = sourceRows[row - 1]!;
  }
  for (let row = costs.length - 2; row >= 0; row--) {
    if (costs[row + 1]! + STEP_COST >= costs[row]!) continue;
    costs[row] = costs[row + 1]! + STEP_COST;
    sourceRows[row] = sourceRows[row + 1]!;
  }
}
