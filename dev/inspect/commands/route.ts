import {
  DEFAULT_ROUTING_PROFILE,
  SAC_GRADES,
  TRAVEL_MODES,
  type Route,
  type SacGrade,
  type TravelMode,
  type Waypoint,
} from "@toposcope/shared/route";
import { Command, InvalidArgumentError, Option } from "commander";
import { randomUUID } from "node:crypto";

import { parseLatitude, parseLongitude } from "../arguments";
import { printJson } from "../json";
import { runInSession } from "../session";

interface RouteOptions {
  mode: TravelMode;
  maxGrade: SacGrade;
  viaFerrata: boolean;
}

export const routeCommand = new Command("route")
  .description("plan a route through 2 to 100 waypoints")
  .argument("<waypoints...>", "LAT,LON of each waypoint", appendWaypoint)
  .addOption(
    new Option("--mode <mode>", "travel mode")
      .choices(TRAVEL_MODES)
      .default(DEFAULT_ROUTING_PROFILE.mode),
  )
  .option(
    "--max-grade <grade>",
    "hardest SAC grade of a hike, 1 to 6",
    parseGrade,
    DEFAULT_ROUTING_PROFILE.maxSacGrade,
  )
  .option("--via-ferrata", "allow via ferratas on a hike", DEFAULT_ROUTING_PROFILE.allowsViaFerrata)
  .action(printRoute);

function appendWaypoint(text: string, waypoints: Waypoint[] = []): Waypoint[] {
  const parts = text.split(",");
  if (parts.length !== 2) throw new InvalidArgumentError("Expected LAT,LON, as in 47.14,9.52.");
  return [...waypoints, { lat: parseLatitude(parts[0]!), lon: parseLongitude(parts[1]!) }];
}

function parseGrade(text: string): SacGrade {
  const grade = SAC_GRADES.find((candidate) => String(candidate) === text);
  if (!grade) throw new InvalidArgumentError("Expected an integer from 1 to 6.");
  return grade;
}

async function printRoute(waypoints: Waypoint[], options: RouteOptions): Promise<void> {
  const profile = {
    mode: options.mode,
    maxSacGrade: options.maxGrade,
    allowsViaFerrata: options.viaFerrata,
  };
  const { plan, ...notices } = await runInSession(({ terrainService }) =>
    terrainService.planRoute({ waypoints, profile }),
  );
  const createdAt = new Date().toISOString();
  const route: Route = {
    id: randomUUID(),
    name: "Route",
    createdAt,
    updatedAt: createdAt,
    ...plan,
  };
  printJson({ ...route, ...notices });
}
