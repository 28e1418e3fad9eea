import {
  createOutline,
  toLatLon,
  type Outline,
  type Route,
  type RoutePlan,
  type RouteSummary,
} from "@toposcope/shared/route";

import type { Database, SqlExecutor } from "../database";

type RouteRow = Omit<Route, keyof RoutePlan> & { plan: string };
type SummaryRow = Omit<RouteSummary, "outline"> & { outline: string };

/** Inserts the route, or replaces the stored one with its `id`, keeping that one's `createdAt`. */
export async function saveRoute(database: SqlExecutor, route: Route): Promise<void> {
  const { id, name, createdAt, updatedAt, ...plan } = route;
  const statistics = [
    plan.distanceM,
    plan.ascentM,
    plan.descentM,
    plan.estMinutes,
    plan.maxSlopeDeg,
  ];
  const outline = createOutline(plan.geometry.map(toLatLon));
  await database.run(
    `INSERT INTO routes (id, name, distance_m, ascent_m, descent_m, est_minutes, max_slope_deg,
       created_at, updated_at, outline, plan)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, distance_m = excluded.distance_m,
       ascent_m = excluded.ascent_m, descent_m = excluded.descent_m,
       est_minutes = excluded.est_minutes, max_slope_deg = excluded.max_slope_deg,
       updated_at = excluded.updated_at, outline = excluded.outline, plan = excluded.plan`,
    [id, name, ...statistics, createdAt, updatedAt, JSON.stringify(outline), JSON.stringify(plan)],
  );
}

/** Writes nothing when the route has been edited or deleted since `updatedAt`. */
export function replaceRoutePlan(
  database: Database,
  { id, updatedAt }: Pick<Route, "id" | "updatedAt">,
  plan: RoutePlan,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const route = await getRoute(transaction, id);
    if (route?.updatedAt === updatedAt) await saveRoute(transaction, { ...route, ...plan });
  });
}

export async function getRoute(database: SqlExecutor, id: string): Promise<Route | null> {
  const row = await database.getFirst<RouteRow>(
    `SELECT id, name, created_at AS createdAt, updated_at AS updatedAt, plan
     FROM routes WHERE id = ?`,
    [id],
  );
  if (!row) return null;
  const { plan, ...fields } = row;
  return { ...fields, ...(JSON.parse(plan) as RoutePlan) };
}

/** Newest first. Reads no geometry. */
export async function listRoutes(database: SqlExecutor): Promise<RouteSummary[]> {
  const rows = await database.getAll<SummaryRow>(
    `SELECT id, name, distance_m AS distanceM, ascent_m AS ascentM, descent_m AS descentM,
       est_minutes AS estMinutes, max_slope_deg AS maxSlopeDeg, created_at AS createdAt,
       updated_at AS updatedAt, outline
     FROM routes ORDER BY created_at DESC`,
  );
  return rows.map((row) => ({ ...row, outline: JSON.parse(row.outline) as Outline }));
}

export async function renameRoute(
  database: SqlExecutor,
  { id, name, updatedAt }: Pick<Route, "id" | "name" | "updatedAt">,
): Promise<void> {
  await database.run("UPDATE routes SET name = ?, updated_at = ? WHERE id = ?", [
    name,
    updatedAt,
    id,
  ]);
}

export async function deleteRoute(database: SqlExecutor, id: string): Promise<void> {
  await database.run("DELETE FROM routes WHERE id = ?", [id]);
}
