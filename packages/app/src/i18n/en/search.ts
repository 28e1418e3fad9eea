export const search = {
  placeholder: "Search peaks, huts, places",
  clearQuery: "Clear search",
  recent: "Recent",
  clearRecent: "Clear",
  recentCleared: "Recent searches cleared",
  nearby: "Nearby",
  inMapArea: "In this map area",
  online: "More results",
  kinds: { peak: "Peak", hut: "Hut", cableCar: "Lift", place: "Place" },
  storedOnly: "Only areas saved on this phone were searched.",
  start: {
    title: "Find your next summit",
    message: "Search by name for peaks, huts, lifts and places.",
  },
  noResults: {
    title: "Nothing found",
    message: "Check the spelling, or try a shorter part of the name.",
  },
} as const;
