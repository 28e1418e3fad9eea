const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? "8080";

/** The development server runs on the machine that serves the bundle. */
export function getApiUrl(bundleHostname: string): string {
  return `http://${bundleHostname}:${API_PORT}`;
}
