export * from "./connectToApp";
export * from "./endpoint";
export * from "./messages";
export * from "./tileMethods";
