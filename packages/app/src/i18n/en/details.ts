export const details = {
  elevation: "Elevation",
  distanceAway: "{{distance}} away",
  here: "You are here",
  coordinates: "Coordinates",
  loadFailed: "The full details are not on this phone yet.",
  cachedAge: "Saved on this phone {{age}}",
  linkFailed: "No app on this phone can open that.",
  age: {
    now: "just now",
    minutes: "{{count}} min ago",
    hours: "{{count}} h ago",
    days: "{{count}} days ago",
  },
  updated: {
    today: "Updated today, {{time}}",
    yesterday: "Updated yesterday, {{time}}",
    earlier: "Updated {{date}}, {{time}}",
    unknown: "Update time unknown",
  },
  allYear: "All year",
} as const;
