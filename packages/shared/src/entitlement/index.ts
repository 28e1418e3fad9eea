export * from "./entitlement";
export * from "./limits";
