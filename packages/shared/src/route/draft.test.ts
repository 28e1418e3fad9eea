import { INITIAL_DRAFT_STATE, reduceDraft, type DraftAction } from "./draft";

function buildWaypoint(lon: number) {
  return { lat: 0, lon };
}

/** Applies `actions` to a draft with waypoints at `longitudes`, and returns their longitudes. */
function applyActions(longitudes: number[], ...actions: DraftAction[]): number[] {
  const draft = { ...INITIAL_DRAFT_STATE.draft, waypoints: longitudes.map(buildWaypoint) };
  return actions
    .reduce(reduceDraft, { draft, undoStack: [] })
    .draft.waypoints.map(({ lon }) => lon);
}

it.each<[string, DraftAction, number[]]>([
  ["appends a waypoint", { type: "append", waypoint: buildWaypoint(2) }, [1, 3, 5, 2]],
  ["inserts into the nearest leg", { type: "insert", waypoint: buildWaypoint(4) }, [1, 3, 4, 5]],
  ["inserts at an index", { type: "insert", waypoint: buildWaypoint(4), index: 1 }, [1, 4, 3, 5]],
  ["moves a waypoint", { type: "move", waypoint: buildWaypoint(9), index: 1 }, [1, 9, 5]],
  ["removes a waypoint", { type: "remove", index: 0 }, [3, 5]],
  ["reverses the waypoints", { type: "reverse" }, [5, 3, 1]],
  ["returns to the start", { type: "returnToStart" }, [1, 3, 5, 1]],
  ["ignores undo without an earlier edit", { type: "undo" }, [1, 3, 5]],
])("%s", (_title, action, expected) => {
  expect(applyActions([1, 3, 5], action)).toEqual(expected);
});

it("undoes only the latest edit", () => {
  expect(
    applyActions([1, 3], { type: "reverse" }, { type: "remove", index: 0 }, { type: "undo" }),
  ).toEqual([3, 1]);
});

it("restores a replaced draft on undo", () => {
  expect(applyActions([1, 3], { type: "replace", draft: {} }, { type: "undo" })).toEqual([1, 3]);
});

it("cannot undo a reset", () => {
  expect(applyActions([1, 3], { type: "reverse" }, { type: "reset" }, { type: "undo" })).toEqual(
    [],
  );
});

it("puts the next waypoint first when the draft needs a start", () => {
  const draft = { waypoints: [buildWaypoint(9)], needsStart: true };

  expect(
    applyActions([], { type: "replace", draft }, { type: "append", waypoint: buildWaypoint(1) }),
  ).toEqual([1, 9]);
});

it("refuses a 101st waypoint", () => {
  expect(applyActions(new Array<number>(100).fill(1), { type: "returnToStart" })).toHaveLength(100);
});
