import { screen } from "@testing-library/react-native";

import { buildRoute } from "../../../testing/buildRoute";
import { createFakeServer } from "../../../testing/fakeServer";
import { renderWithServices } from "../../../testing/renderWithServices";
import { DaylightBanner } from "./RouteNotices";

it("gives the latest start in the time zone of the destination", async () => {
  const kathmandu = { lat: 27.7, lon: 85.3 };
  const server = createFakeServer({ "GET /forecast": { body: { timeZone: "Asia/Kathmandu" } } });

  await renderWithServices(<DaylightBanner plan={buildRoute({ waypoints: [kathmandu] })} />, {
    httpAdapter: server.adapter,
  });

  expect(await screen.findByText(/Set out by 17:10 instead/)).toBeTruthy();
});
