export const map = {
  loading: "Loading the map",
  faceNorth: "Face north",
  show2d: "Switch to 2D",
  show3d: "Switch to 3D",
  mode2d: "2D",
  mode3d: "3D",
  credits: "Map data",
  locate: {
    label: "Show my position",
    searching: "Looking for your position…",
    unavailableTitle: "No position",
    unavailableMessage: "Check that location services are switched on in your phone’s settings.",
    deniedTitle: "Location is off",
    deniedMessage:
      "Allow location access to see where you are on the map. The map also works without it.",
    allow: "Allow location",
  },
  failures: {
    unsupported: {
      title: "This phone cannot draw the map",
      message: "The map needs 3D graphics. Update your phone’s software, then try again.",
    },
    crashed: {
      title: "The map stopped",
      message: "Your phone may be low on memory. Close other apps and try again.",
    },
  },
  status: {
    offline: "Part of this area is not on your phone. It loads when you are back online.",
    neverConnected:
      "No connection yet, so this is only an outline of the world. The mountains load once you are online.",
    failed: "Part of the map did not load.",
    noTerrain: "There is no terrain for this area yet.",
    showCoverage: "Show mountains",
  },
} as const;
