export const onboarding = {
  step: "Step {{number}} of {{stepCount}}",
  continue: "Continue",
  skip: "Not now",
  blocked: "This is turned off for Toposcope in your phone's settings.",
  camera: {
    title: "Name every peak\nin front of you",
    message:
      "Toposcope uses the camera to label the summits you point at. Nothing it sees leaves your phone.",
  },
  location: {
    title: "See where you\nstand, in 3D",
    message:
      "Your location puts you on the map and tells Toposcope which summits are in view. It works without signal.",
  },
  backgroundLocation: {
    title: "Record with the\nscreen off",
    message:
      "Allow location all the time, and a recording goes on in your pocket. Toposcope uses this only while you record.",
  },
} as const;
