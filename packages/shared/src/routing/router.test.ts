import { DEFAULT_ROUTING_PROFILE, type RoutingProfile } from "../route";
import {
  offsetPoint,
  renderRoutingTile,
  type Offset,
  type SyntheticTerrain,
  type SyntheticWay,
} from "../testing";
import { getTileAt, type TileReader } from "../tiles";
import * as legPlanner from "./planLeg";
import { Router } from "./router";

jest.mock("./planLeg", () => ({
  planLeg: jest.fn(jest.requireActual<typeof legPlanner>("./planLeg").planLeg),
}));

const ORIGIN = { lat: 47, lon: 11 };
const START: Offset = [0, 0];
const END: Offset = [1000, 0];
/** 1 km. */
const DIRECT = [START, END];
/** 3 km. */
const DETOUR: Offset[] = [START, [0, 1000], [1000, 1000], END];
/** 41 km, through four rows of tiles. */
const LONG_DETOUR: Offset[] = [
  START,
  [0, 10_000],
  [0, 20_000],
  [1000, 20_000],
  [1000, 10_000],
  END,
];

interface Scenario {
  ways: SyntheticWay[];
  waypoints?: Offset[];
  profile?: Partial<RoutingProfile>;
  getElevationM?: SyntheticTerrain["getElevationM"];
  /** Tiles north of this offset fail to load. */
  maxReadableNorthM?: number;
}

function createRouter({ ways, getElevationM = () => 500, maxReadableNorthM = 1e6 }: Scenario) {
  const readTile: TileReader = (_kind, address) =>
    address.y < getTileAt(offsetPoint(ORIGIN, [0, maxReadableNorthM]), address.z).y
      ? Promise.reject(new Error("Network Error"))
      : Promise.resolve(renderRoutingTile({ origin: ORIGIN, getElevationM }, ways, address));
  return new Router(readTile, (points) => Promise.resolve(points.map(() => null)));
}

async function planRoute(scenario: Scenario, router = createRouter(scenario)) {
  const { plan, ...notices } = await router.planRoute({
    waypoints: (scenario.waypoints ?? DIRECT).map((offset) => offsetPoint(ORIGIN, offset)),
    profile: { ...DEFAULT_ROUTING_PROFILE, ...scenario.profile },
  });
  const offTrailLengthsM = plan.sections
    .filter(({ kind }) => kind === "offTrail")
    .map(({ lengthM }) => Math.round(lengthM));
  return { ...plan, ...notices, offTrailLengthsM };
}

describe("choice between a 1 km way and a 3 km detour", () => {
  const detour: SyntheticWay = {
    offsets: DETOUR,
    flags: ["footAccess", "skiAccess", "bikeForwardAccess"],
  };

  it.each<[string, Omit<SyntheticWay, "offsets">, Partial<RoutingProfile>, number]>([
    ["avoids a via ferrata by default", { wayClass: "viaFerrata" }, {}, 3000],
    ["takes a via ferrata by choice", { wayClass: "viaFerrata" }, { allowsViaFerrata: true }, 1000],
    ["takes T3 by default", { sacGrade: 3 }, {}, 1000],
    ["avoids T4 by default", { sacGrade: 4 }, {}, 3000],
    ["takes T4 when it is allowed", { sacGrade: 4 }, { maxSacGrade: 4 }, 1000],
    ["avoids a way without foot access", { flags: ["bikeForwardAccess"] }, {}, 3000],
    ["cycles along a one-way street", { flags: ["bikeForwardAccess"] }, { mode: "bike" }, 1000],
    ["does not cycle against it", { flags: ["bikeBackwardAccess"] }, { mode: "bike" }, 3000],
    ["skis across 29°", { flags: ["skiAccess"], slopeDeg: 29 }, { mode: "skiTour" }, 1000],
    ["skis around 35°", { flags: ["skiAccess"], slopeDeg: 35 }, { mode: "skiTour" }, 3000],
  ])("%s", async (_title, way, profile, expectedM) => {
    const route = await planRoute({ ways: [{ offsets: DIRECT, ...way }, detour], profile });

    expect(route.distanceM).toBe(expectedM);
  });

  it("walks around a hill when that is faster", async () => {
    const route = await planRoute({
      ways: [{ offsets: [START, [500, 0], END] }, detour],
      getElevationM: (eastM) => (eastM === 500 ? 200 : 0),
    });

    expect(route.distanceM).toBe(3000);
  });
});

it("prefers a touring route to a shorter track on skis", async () => {
  const ways: SyntheticWay[] = [
    { offsets: DIRECT, flags: ["skiAccess"] },
    { offsets: [START, [500, 375], END], flags: ["skiAccess", "skiTour"] },
  ];

  expect((await planRoute({ ways, profile: { mode: "skiTour" } })).distanceM).toBe(1250);
});

describe("snapping", () => {
  it("snaps to the nearest point of an edge, not to its nodes", async () => {
    const route = await planRoute({
      ways: [{ offsets: DIRECT }],
      waypoints: [
        [700, 80],
        [300, -40],
      ],
    });

    expect(route).toMatchObject({ distanceM: 400, offTrailLengthsM: [] });
  });

  it("stays within an edge that two tiles hold", async () => {
    const route = await planRoute({
      ways: [{ offsets: [START, [12_000, 0]] }],
      waypoints: [END, [11_000, 0]],
    });

    expect(route.distanceM).toBe(10_000);
  });

  it("leaves an exact waypoint 100 m from a trail where it is", async () => {
    const waypoint = { ...offsetPoint(ORIGIN, [500, 100]), isExact: true };
    const router = createRouter({ ways: [{ offsets: DIRECT }] });

    expect(await router.snapWaypoint({ waypoint, profile: DEFAULT_ROUTING_PROFILE })).toEqual(
      waypoint,
    );
  });
});

describe("off-trail legs", () => {
  it("marks the whole leg where there is no trail", async () => {
    expect(await planRoute({ ways: [] })).toMatchObject({
      offTrailLengthsM: [1000],
      offTrailIndexes: [1],
    });
  });

  it.each([600, 3000])("follows the trail toward a waypoint %i m from it", async (distanceM) => {
    const route = await planRoute({
      ways: [{ offsets: DIRECT }],
      waypoints: [START, [1000 + distanceM, 0]],
    });

    expect(route.offTrailLengthsM).toEqual([distanceM]);
  });

  it("leaves an isolated trail at the start for the network beside it", async () => {
    const ways: SyntheticWay[] = [{ offsets: [[-100, 0], START] }, { offsets: [[60, 0], END] }];

    expect((await planRoute({ ways })).offTrailLengthsM).toEqual([60]);
  });
});

describe("a destination that only a harder trail reaches", () => {
  function planToSummit(lastWay: Omit<SyntheticWay, "offsets">) {
    return planRoute({
      ways: [{ offsets: [START, [700, 0]] }, { offsets: [[700, 0], END], ...lastWay }],
    });
  }

  it("offers the lowest grade that reaches it", async () => {
    const { harderTrail } = await planToSummit({ sacGrade: 5 });

    expect(harderTrail?.profile).toMatchObject({ maxSacGrade: 5, allowsViaFerrata: false });
  });

  it("offers a via ferrata", async () => {
    const { harderTrail } = await planToSummit({ wayClass: "viaFerrata" });

    expect(harderTrail?.profile).toMatchObject({ maxSacGrade: 3, allowsViaFerrata: true });
  });

  it("marks the remainder as off trail", async () => {
    expect((await planToSummit({ sacGrade: 5 })).offTrailLengthsM).toEqual([300]);
  });
});

describe("tile loading", () => {
  it("loads the tiles that a detour needs", async () => {
    expect((await planRoute({ ways: [{ offsets: LONG_DETOUR }] })).distanceM).toBeCloseTo(
      41_000,
      -2,
    );
  });

  it("rejects when the only route can lie in an unreadable tile", async () => {
    const route = planRoute({ ways: [{ offsets: LONG_DETOUR }], maxReadableNorthM: 1000 });

    await expect(route).rejects.toMatchObject({ name: "TileUnavailableError" });
  });

  it("flags a route when an unreadable tile could hold a faster one", async () => {
    const ways: SyntheticWay[] = [
      { offsets: LONG_DETOUR },
      { offsets: [START, [0, -15_000], END] },
    ];

    expect((await planRoute({ ways, maxReadableNorthM: 1000 })).isOptimal).toBe(false);
  });
});

it("recomputes only the legs that changed", async () => {
  const scenario = { ways: [{ offsets: DETOUR }], waypoints: DETOUR };
  const router = createRouter(scenario);
  await planRoute(scenario, router);
  jest.mocked(legPlanner.planLeg).mockClear();

  await planRoute({ ...scenario, waypoints: [...DETOUR, START] }, router);

  expect(legPlanner.planLeg).toHaveBeenCalledTimes(1);
});

it("plans a route of no length between equal waypoints", async () => {
  const route = await planRoute({ ways: [{ offsets: DIRECT }], waypoints: [END, END] });

  expect(route).toMatchObject({ distanceM: 0, ascentM: 0, estMinutes: 0 });
});

it("refuses a leg of more than 100 km", async () => {
  await expect(planRoute({ ways: [], waypoints: [START, [0, 100_001]] })).rejects.toMatchObject({
    name: "LegTooLongError",
  });
});

it.each([1, 101])("refuses %i waypoints", async (count) => {
  const waypoints = new Array<Offset>(count).fill(START);

  await expect(planRoute({ ways: [], waypoints })).rejects.toThrow("2 to 100 waypoints");
});
