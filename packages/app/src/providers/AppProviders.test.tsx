import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Text } from "react-native";

import { buildPermissions, buildServices } from "../../testing/buildServices";
import { createFakeServer } from "../../testing/fakeServer";
import { openNodeDatabase } from "../../testing/nodeDatabase";
import { renderHookWithServices } from "../../testing/renderWithServices";
import { useCoverage } from "../hooks/useCoverage";
import { usePermission } from "../hooks/usePermission";
import { usePosition } from "../hooks/usePosition";
import type { Position } from "../services/locationService";
import { AppProviders } from "./AppProviders";

const POSITION: Position = { lat: 47.3128, lon: 11.3863, altitudeM: 2334, accuracyM: 5 };

/** Delivers POSITION to each watch, and counts the watches that are running. */
function buildLocation() {
  const location = {
    watchCount: 0,
    openSettings: () => Promise.resolve(),
    watchPosition: (onPosition: (position: Position) => void) => {
      location.watchCount++;
      onPosition(POSITION);
      return () => void location.watchCount--;
    },
  };
  return location;
}

beforeEach(() => {
  jest.useFakeTimers();
  focusManager.setFocused(true);
});

describe("start-up", () => {
  function renderWithOneFailure() {
    const openDatabase = jest
      .fn(() => openNodeDatabase(":memory:"))
      .mockRejectedValueOnce(new Error("database or disk is full"));
    render(
      <AppProviders services={buildServices({ openDatabase })}>
        <Text>Started</Text>
      </AppProviders>,
    );
  }

  it("shows the cause of a failure", async () => {
    renderWithOneFailure();

    expect(
      await screen.findByText("Free some storage on your phone, then try again."),
    ).toBeVisible();
  });

  it("renders the app after a successful retry", async () => {
    renderWithOneFailure();

    fireEvent.press(await screen.findByText("Try again"));

    expect(await screen.findByText("Started")).toBeVisible();
  });
});

describe("usePermission", () => {
  it("returns the state that a request results in", async () => {
    const result = await renderHookWithServices(() => usePermission("camera"), {
      permissions: buildPermissions({ camera: "undetermined" }),
    });

    await act(() => result.current.request());

    await waitFor(() => expect(result.current.state).toBe("granted"));
  });

  it("returns undetermined when the check fails", async () => {
    const getState = () => Promise.reject(new Error("No activity"));
    const warn = jest.spyOn(console, "warn").mockImplementation();
    const result = await renderHookWithServices(() => usePermission("camera"), {
      permissions: { ...buildPermissions({}), getState },
    });

    await waitFor(() => expect(result.current.state).toBe("undetermined"));
    warn.mockRestore();
  });

  it("resolves a failed request to undetermined", async () => {
    const request = () => Promise.reject(new Error("No activity"));
    const result = await renderHookWithServices(() => usePermission("notifications"), {
      permissions: { ...buildPermissions({ notifications: "undetermined" }), request },
    });

    await act(() => expect(result.current.request()).resolves.toBe("undetermined"));
  });

  it("opens the system settings for a blocked permission", async () => {
    const permissions = {
      ...buildPermissions({ camera: "blocked" }),
      openSettings: jest.fn(() => Promise.resolve()),
    };
    const result = await renderHookWithServices(() => usePermission("camera"), { permissions });

    result.current.requestOrOpenSettings();

    expect(permissions.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe("usePosition", () => {
  it("returns the latest fix", async () => {
    const result = await renderHookWithServices(usePosition, { location: buildLocation() });

    expect(result.current.position).toEqual(POSITION);
  });

  it("does not watch without the permission", async () => {
    const location = buildLocation();

    await renderHookWithServices(usePosition, {
      location,
      permissions: buildPermissions({ location: "denied" }),
    });

    expect(location.watchCount).toBe(0);
  });

  it("stops watching while the app is in the background", async () => {
    const location = buildLocation();
    await renderHookWithServices(usePosition, { location });

    act(() => focusManager.setFocused(false));

    expect(location.watchCount).toBe(0);
  });
});

describe("useCachedQuery", () => {
  it("replaces stale data after the background revalidation", async () => {
    const server = createFakeServer({ "GET /coverage": { body: { attributions: ["old"] } } });
    const clock = { now: () => new Date("2027-01-15T12:00:00Z") };
    const result = await renderHookWithServices(useCoverage, {
      clock,
      httpAdapter: server.adapter,
    });

    server.handlers["GET /coverage"] = { body: { attributions: ["new"] } };
    clock.now = () => new Date("2027-01-15T13:00:00Z");
    result.current.refetch();

    await waitFor(() =>
      expect(result.current).toMatchObject({
        data: { attributions: ["new"] },
        fetchedAt: "2027-01-15T13:00:00.000Z",
      }),
    );
  });
});
