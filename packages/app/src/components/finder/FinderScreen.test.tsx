import { act, fireEvent, screen } from "@testing-library/react-native";
import type { Panorama } from "@toposcope/shared/panorama";
import type { TerrainService } from "@toposcope/shared/terrainService";
import { useEffect, useMemo } from "react";

import { buildPermissions, buildServices } from "../../../testing/buildServices";
import { renderWithServices } from "../../../testing/renderWithServices";
import { TerrainServiceContext, useTerrainService } from "../../providers/TerrainProvider";
import type { CameraFeedProps } from "../../services/cameraFeed";
import type { Position } from "../../services/locationService";
import type { Services } from "../../services/services";
import { usePositionStore } from "../../stores/positionStore";
import { FinderScreen } from "./FinderScreen";

type ComputePanorama = TerrainService["computePanorama"];

const POSITION: Position = { lat: 47, lon: 11, altitudeM: null, accuracyM: 5 };
const EMPTY_PANORAMA: Panorama = {
  viewpoint: POSITION,
  eyeElevationM: 600,
  peaks: [],
  isCatalogComplete: true,
  ridges: [],
  horizonAltitudesDeg: [],
  gaps: [],
  imageBounds: [],
};

function FinderWithPanorama({ computePanorama }: { computePanorama: ComputePanorama }) {
  const service = useTerrainService();
  const value = useMemo(() => ({ ...service, computePanorama }), [computePanorama, service]);
  return (
    <TerrainServiceContext value={value}>
      <FinderScreen />
    </TerrainServiceContext>
  );
}

function mockPanorama(fields: Partial<Panorama> = {}) {
  return jest.fn(() => Promise.resolve({ ...EMPTY_PANORAMA, ...fields }));
}

async function reportPosition(position: Position): Promise<void> {
  await act(async () => {
    usePositionStore.getState().setPosition(position);
    await jest.advanceTimersByTimeAsync(0);
  });
}

async function renderFinder(computePanorama: ComputePanorama, services: Partial<Services> = {}) {
  usePositionStore.getState().setPosition(POSITION);
  await renderWithServices(<FinderWithPanorama computePanorama={computePanorama} />, services);
}

it("says that no peaks are in sight when the terrain hides them all", async () => {
  await renderFinder(mockPanorama());

  expect(await screen.findByText("No peaks in sight")).toBeOnTheScreen();
});

it.each([
  ["notCovered", "No terrain data here"],
  ["notLoaded", "This area is not on your phone"],
] as const)("explains terrain that is %s at the viewpoint", async (cause, expected) => {
  const gaps = [{ startAzimuthDeg: 0, endAzimuthDeg: 360, distanceM: 0, cause }];

  await renderFinder(mockPanorama({ eyeElevationM: null, gaps }));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it("retries a failed computation", async () => {
  await renderFinder(mockPanorama().mockRejectedValueOnce(new Error("Page terminated")));

  fireEvent.press(await screen.findByLabelText("Try again"));

  expect(await screen.findByText("No peaks in sight")).toBeOnTheScreen();
});

it.each([
  ["once after a move of 11 m", 47.0001, 1],
  ["again after a move of 111 m", 47.001, 2],
])("computes the panorama %s", async (_name, lat, expectedCallCount) => {
  const computePanorama = mockPanorama();
  await renderFinder(computePanorama);
  await screen.findByText("No peaks in sight");

  await reportPosition({ ...POSITION, lat });

  expect(computePanorama).toHaveBeenCalledTimes(expectedCallCount);
});

it("falls back to the panorama on a phone without a compass", async () => {
  const orientation = { ...buildServices().orientation, isAvailable: () => Promise.resolve(false) };

  await renderFinder(mockPanorama(), { orientation });

  expect(
    await screen.findByTestId("finder-panorama", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it("falls back to the panorama when the camera fails to start", async () => {
  function CameraFeed({ onError }: CameraFeedProps) {
    useEffect(() => onError(new Error("Camera in use")), [onError]);
    return null;
  }

  await renderFinder(mockPanorama(), { CameraFeed });

  expect(
    await screen.findByTestId("finder-panorama", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it("opens the system settings when location is blocked", async () => {
  const permissions = { ...buildPermissions({ location: "blocked" }), openSettings: jest.fn() };
  await renderFinder(mockPanorama(), { permissions });

  fireEvent.press(await screen.findByText("Open Settings"));

  expect(permissions.openSettings).toHaveBeenCalled();
});
