import { getDistanceM } from "../geo";
import {
  DEFAULT_ROUTING_PROFILE,
  MAX_WAYPOINT_COUNT,
  type Route,
  type RoutingProfile,
  type Waypoint,
} from "./route";

const MAX_UNDO_COUNT = 50;

/** A route that is being planned. Its waypoints are where the user put them, before snapping. */
export interface Draft {
  waypoints: Waypoint[];
  profile: RoutingProfile;
  /** The only waypoint is the destination, so the next one goes before it. */
  needsStart: boolean;
  /** The saved route that saving replaces. */
  editedRoute: Pick<Route, "id" | "name"> | null;
}

export interface DraftState {
  draft: Draft;
  /** Oldest first. */
  undoStack: Draft[];
}

type DraftEdit =
  | { type: "append"; waypoint: Waypoint }
  /** Without `index`, the waypoint goes into the leg that it lengthens least. */
  | { type: "insert"; waypoint: Waypoint; index?: number }
  | { type: "move"; waypoint: Waypoint; index: number }
  | { type: "remove"; index: number }
  | { type: "reverse" }
  | { type: "returnToStart" }
  | { type: "setProfile"; profile: RoutingProfile }
  /** Starts another route. Fields that `draft` omits are emptied, except for the profile. */
  | { type: "replace"; draft: Partial<Draft> };

export type DraftAction = DraftEdit | { type: "undo" } | { type: "reset" };

const EMPTY_FIELDS = { waypoints: [], needsStart: false, editedRoute: null };

export const INITIAL_DRAFT_STATE: DraftState = {
  draft: { ...EMPTY_FIELDS, profile: DEFAULT_ROUTING_PROFILE },
  undoStack: [],
};

/** Returns `state` itself for an edit that would exceed `MAX_WAYPOINT_COUNT`. */
export function reduceDraft(state: DraftState, action: DraftAction): DraftState {
  const { draft, undoStack } = state;
  if (action.type === "reset") return { draft: { ...draft, ...EMPTY_FIELDS }, undoStack: [] };
  if (action.type === "undo") {
    return { draft: undoStack.at(-1) ?? draft, undoStack: undoStack.slice(0, -1) };
  }

  const nextDraft = applyEdit(draft, action);
  if (nextDraft.waypoints.length > MAX_WAYPOINT_COUNT) return state;
  return { draft: nextDraft, undoStack: [...undoStack, draft].slice(-MAX_UNDO_COUNT) };
}

export function canReturnToStart({ waypoints }: Draft): boolean {
  return waypoints.length > 1 && getDistanceM(waypoints[0]!, waypoints.at(-1)!) > 0;
}

function applyEdit(draft: Draft, edit: DraftEdit): Draft {
  const { waypoints } = draft;
  switch (edit.type) {
    case "append":
      return spliceWaypoints(draft, draft.needsStart ? 0 : waypoints.length, 0, [edit.waypoint]);
    case "insert":
      return spliceWaypoints(draft, edit.index ?? findInsertionIndex(draft, edit.waypoint), 0, [
        edit.waypoint,
      ]);
    case "move":
      return {
        ...spliceWaypoints(draft, edit.index, 1, [edit.waypoint]),
        needsStart: draft.needsStart,
      };
    case "remove":
      return spliceWaypoints(draft, edit.index, 1, []);
    case "reverse":
      return { ...draft, waypoints: [...waypoints].reverse() };
    case "returnToStart":
      return spliceWaypoints(draft, waypoints.length, 0, waypoints.slice(0, 1));
    case "setProfile":
      return { ...draft, profile: edit.profile };
    case "replace":
      return { ...draft, ...EMPTY_FIELDS, ...edit.draft };
  }
}

function spliceWaypoints(
  draft: Draft,
  index: number,
  removeCount: number,
  added: Waypoint[],
): Draft {
  const waypoints = [...draft.waypoints];
  waypoints.splice(index, removeCount, ...added);
  return { ...draft, waypoints, needsStart: false };
}

function findInsertionIndex({ waypoints, needsStart }: Draft, waypoint: Waypoint): number {
  if (waypoints.length < 2) return needsStart ? 0 : waypoints.length;
  const detoursM = waypoints.slice(1).map((to, legIndex) => {
    const from = waypoints[legIndex]!;
    return getDistanceM(from, waypoint) + getDistanceM(waypoint, to) - getDistanceM(from, to);
  });
  return detoursM.indexOf(Math.min(...detoursM)) + 1;
}
