export * from "./generated";
export { createClient as createApiClient, type Client as ApiClient } from "./generated/client";
