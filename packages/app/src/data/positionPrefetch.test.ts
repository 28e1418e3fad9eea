import type { AxiosAdapter } from "axios";

import { buildServices } from "../../testing/buildServices";
import { openAppData } from "./appData";
import { prefetchSurroundings } from "./positionPrefetch";

const answerWithoutContent: AxiosAdapter = (config) =>
  Promise.resolve({ config, data: null, headers: {}, status: 204, statusText: "" });

it("stores the terrain, map, trails and forecast at the position", async () => {
  const appData = await openAppData(buildServices({ httpAdapter: answerWithoutContent }));

  await prefetchSurroundings(appData, { lat: 47.005, lon: 11.03 });
  await appData.responseCache.waitUntilIdle();

  const rows = await appData.mapDatabase.getAll<{ path: string }>("SELECT path FROM responses");
  expect(rows.map((row) => row.path)).toEqual(
    expect.arrayContaining([
      "/tiles/terrain/11/1086/720",
      "/tiles/map/14/8693/5762",
      "/tiles/peaks/14/8693/5762",
      "/tiles/routing/12/2173/1440",
      "/forecast?lat=47.05&lon=11.05",
    ]),
  );
  await appData.close();
});
