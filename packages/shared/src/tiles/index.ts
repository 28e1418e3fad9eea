export * from "./tileAddress";
export * from "./tileReader";
