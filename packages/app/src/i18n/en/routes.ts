export const routes = {
  time: "Time",
  minutes: "{{minutes}} min",
  onFoot: "On foot",
  distance: "Distance",
  ascent: "Ascent",
  descent: "Descent",
  summary: "{{time}} · {{distance}} · {{ascent}} up",
  imported: "Imported",
  importedName: "Imported route",
  planRoute: "Plan a route",
  empty: {
    title: "Plan your first route",
    message: "Tap two points on the map to see the time, the climb and the steep ground.",
  },
  missing: { title: "This route is gone", message: "It was deleted from this phone." },
  options: "Route options",
  edit: "Edit route",
  renameTitle: "Rename route",
  deleteTitle: "Delete this route?",
  deleteMessage:
    "“{{name}}” will be removed from this phone. Activities that followed it are kept.",
  steepness: {
    max: "Max. steepness {{degrees}}°",
    avalanche: "{{distance}} in avalanche terrain",
    extreme: "{{distance}} extreme",
    gentle: "No slopes of 27° or more underfoot",
    unknown: "Steepness unknown for {{distance}}",
  },
  offTrail: {
    title: "{{distance}} off trail",
    message: "Dotted lines may be impassable.",
  },
  daylight: {
    afterSunset: "Ends after sunset",
    startBy: "Set out by {{latestStart}} instead",
    longerThanDaylight: "Longer than today’s daylight",
  },
  sections: {
    open: "Details",
    title: "Sections to watch",
    disclaimer:
      "Steepness comes from a 30 m terrain model. It misses small cliffs and ignores the slopes above you.",
    position: "{{length}} long, after {{distance}}",
    atStart: "{{length}} long, from the start",
    next: "Next section",
    aspect: "faces {{direction}}",
    slope: "up to {{degrees}}°",
    gradedTrail: "T{{grade}} · {{name}}",
    kinds: {
      extremeTerrain: "Extreme terrain",
      avalancheTerrain: "Avalanche terrain",
      viaFerrata: "Via ferrata",
      difficultTrail: "Difficult trail",
      unknownDifficulty: "Difficulty unknown",
      offTrail: "Off trail",
      gap: "Gap in the file, not counted",
    },
  },
  grades: {
    t1: { name: "Hiking", description: "Well-made paths with no risk of falling." },
    t2: {
      name: "Mountain hiking",
      description: "A continuous trail, steep in places. You need a sure step.",
    },
    t3: {
      name: "Demanding trail",
      description:
        "Exposed places, some with ropes or chains. You may need your hands for balance.",
    },
    t4: {
      name: "Alpine trail",
      description:
        "Exposed, and the trail is not always visible. You need your hands to get ahead.",
    },
    t5: {
      name: "Demanding alpine",
      description:
        "Often without a trail, with easy climbing and snowfields. For experienced mountaineers.",
    },
    t6: {
      name: "Difficult alpine",
      description: "Mostly unmarked and very exposed, with climbing up to grade II.",
    },
  },
} as const;
