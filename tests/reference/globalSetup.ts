import { buildPages } from "../../scripts/buildPages";
import { getReferencePath } from "../support/environment";
import { startTestServer, type TestServer } from "../support/testServer";

const REGION_DIRECTORIES = {
  TYROL_API_URL: "regions/tyrol",
  LIECHTENSTEIN_API_URL: "regions/liechtenstein",
};

/** Starts a server for each region whose variable does not already name one. */
export default async function startRegionServers(): Promise<() => Promise<void>> {
  await buildPages();
  const servers: TestServer[] = [];
  for (const [variableName, relativePath] of Object.entries(REGION_DIRECTORIES)) {
    const regionDirectory = getReferencePath(relativePath);
    if (process.env[variableName]) continue;

    const server = await startTestServer(regionDirectory);
    process.env[variableName] = server.apiUrl;
    servers.push(server);
  }

  return async () => {
    await Promise.all(servers.map((server) => server.stop()));
  };
}
