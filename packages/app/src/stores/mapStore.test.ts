import { useMapStore } from "./mapStore";

const { getState } = useMapStore;
const MORNING = new Date(2027, 0, 9, 7);

beforeEach(() => void useMapStore.setState(useMapStore.getInitialState()));

describe("useMapStore", () => {
  it("keeps each season's layers apart", () => {
    getState().setSeason("winter");
    getState().setLayer("steepness", true);

    expect(getState().layersBySeason).toMatchObject({
      summer: { steepness: false },
      winter: { steepness: true },
    });
  });

  it("keeps the steepness filter until local midnight", () => {
    getState().updateSteepnessFilter({ minElevationM: 2200 }, MORNING);
    getState().expireSteepnessFilter(new Date(2027, 0, 9, 23, 59));

    expect(getState().steepnessFilter?.minElevationM).toBe(2200);
  });

  it("clears the steepness filter on the next day", () => {
    getState().updateSteepnessFilter({ minElevationM: 2200 }, MORNING);
    getState().expireSteepnessFilter(new Date(2027, 0, 10, 0, 1));

    expect(getState().steepnessFilter).toBeNull();
  });

  it("clears a filter whose last limit is lifted", () => {
    getState().updateSteepnessFilter({ aspectSectors: [0] }, MORNING);
    getState().updateSteepnessFilter({ aspectSectors: [] }, MORNING);

    expect(getState().steepnessFilter).toBeNull();
  });

  it("lifts maxElevationM when minElevationM is set above it", () => {
    getState().updateSteepnessFilter({ maxElevationM: 1800 }, MORNING);
    getState().updateSteepnessFilter({ minElevationM: 2200 }, MORNING);

    expect(getState().steepnessFilter).toMatchObject({ minElevationM: 2200, maxElevationM: null });
  });
});
