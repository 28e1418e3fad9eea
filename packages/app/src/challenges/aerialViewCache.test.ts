import { buildServices } from "../../testing/buildServices";
import { openAppData } from "../data/appData";
import { readAerialView } from "./aerialViewCache";

it("returns the stored view without rendering again", async () => {
  const view = { uri: "data:image/png;base64,AAAA", positions: [{ id: "a", x: 0.5, y: 0.4 }] };
  const summits = [{ id: "a", lat: 47, lon: 11, elevationM: 3000 }];
  const services = buildServices();
  const appData = await openAppData(services);
  const renderAerialView = jest.fn().mockResolvedValueOnce(view);
  const sources = { ...services, ...appData, renderAerialView };
  await readAerialView(sources, summits);

  expect(await readAerialView(sources, summits)).toEqual(view);
  await appData.close();
});
