export const cableCar = {
  lift: "Lift",
  kinds: {
    cable_car: "Cable car",
    gondola: "Gondola",
    funicular: "Funicular",
    chair_lift: "Chairlift",
    drag_lift: "Drag lift",
  },
  stations: { top: "Top station", bottom: "Bottom station" },
  rise: "{{rise}} rise",
  length: "{{length}} long",
  season: "Operating season",
  departures: "Today’s departures",
  localTime: "Local time {{time}}",
  direction: "Direction",
  directions: { up: "Going up", down: "Going down" },
  shortDirections: { up: "Up", down: "Down" },
  nextDeparture: "Next departure",
  departsNow: "now",
  departsIn: "in {{duration}}",
  showEarlier: "{{count}} earlier",
  interval: "{{start}} – {{end}}",
  headway: "Every {{count}} min",
  operatingHours: "Operating hours",
  scheduledNow: "Scheduled now",
  states: {
    finished: {
      title: "No more rides today",
      message: "The last ride in this direction has left.",
    },
    noService: {
      title: "Not running today",
      message: "The timetable has no rides in this direction today.",
    },
    outOfSeason: {
      title: "Out of season",
      message: "This lift does not run at this time of year.",
    },
    noTimetable: {
      title: "No timetable",
      message: "Ask the operator for today’s times, above all the last ride down.",
    },
    timetableNotValid: {
      title: "No timetable for today",
      message: "The published timetable covers other dates. Ask the operator for today’s times.",
    },
  },
} as const;
