import { buildServices } from "../../testing/buildServices";
import { pinResponses, saveResponse } from "../db/map/responses";
import { openAppData } from "./appData";
import { clearMapCache, measureStorageUsage } from "./storageUsage";

it("clears the cache and keeps offline regions", async () => {
  const appData = await openAppData(buildServices());
  for (const path of ["/a", "/b", "/c"]) {
    const response = { path, body: new Uint8Array(998), etag: null, fetchedAtMs: 0 };
    await saveResponse(appData.mapDatabase, response);
  }
  await pinResponses(appData.mapDatabase, "region", ["/a"]);
  expect(await measureStorageUsage(appData)).toMatchObject({
    offlineRegions: 1000,
    mapCache: 2000,
  });

  await clearMapCache(appData);

  expect(await measureStorageUsage(appData)).toMatchObject({ offlineRegions: 1000, mapCache: 0 });
});
