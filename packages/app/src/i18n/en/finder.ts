export const finder = {
  heading: "Compass heading",
  allowLocation: "Allow location",
  location: {
    notGranted: {
      title: "Where are you standing?",
      message: "The Finder needs your location to work out which peaks you can see.",
    },
    blocked: {
      title: "Where are you standing?",
      message: "The Finder needs your location to name peaks. Allow it for Toposcope in Settings.",
    },
    disabled: {
      title: "Location is switched off",
      message: "Turn on location in your phone's settings, then come back to name the peaks.",
    },
  },
  locating: { title: "Finding your position", message: "This is quickest under open sky." },
  computing: { title: "Tracing the horizon", message: "Checking every peak within {{radius}}." },
  notCovered: { title: "No terrain data here", message: "Peaks cannot be named in this area." },
  notLoaded: {
    title: "This area is not on your phone",
    message: "It loads when you have a connection.",
  },
  noPeaks: { title: "No peaks in sight", message: "Try a higher or more open spot." },
  noPeaksInView: {
    title: "No peaks this way",
    camera: "Turn and point at the skyline.",
    panorama: "Drag to look around.",
  },
  peakDistance: "{{distance}} away",
  gap: {
    notCovered: "No terrain data beyond {{distance}}",
    notLoaded: "Terrain beyond {{distance}} not loaded",
  },
  calibration: "Calibration",
  resetCalibration: "Reset calibration",
  calibrate: {
    title: "Calibrate",
    message: "Wave your phone in a figure of eight, away from metal.",
  },
  incomplete: { title: "Peaks may be missing", message: "Part of this view is not on this phone." },
  cameraFailed: { title: "The camera did not start", message: "Another app may be using it." },
  cameraOff: "The camera is off.",
  dragHint: "Drag to look around.",
  noCompass: "No direction sensor.",
  turnOnCamera: "Use camera",
  showCamera: "Show the camera",
  showPanorama: "Show the panorama",
  followCompass: "Follow the compass",
} as const;
