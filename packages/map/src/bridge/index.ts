export * from "./connectToApp";
export * from "./endpoint";
export * from "./messageEndpoint";
export * from "./messages";
export * from "./tileMethods";
