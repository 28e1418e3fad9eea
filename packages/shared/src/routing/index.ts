export * from "./costModel";
export * from "./graph";
export * from "./network";
export * from "./router";
export * from "./routingTile";
export * from "./search";
export * from "./shortestPath";
export * from "./wayFlags";
