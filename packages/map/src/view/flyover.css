.flyover {
  position: absolute;
  width: 100vw;
  height: 100vh;
  fill: none;
  stroke: #2563eb;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.flyover.track {
  stroke: #e11d48;
}

.flyover .ahead-casing {
  stroke-width: 4.5;
  stroke-opacity: 0.8;
}

.flyover .ahead {
  stroke: #ffffff;
  stroke-width: 2.5;
}

.flyover .travelled-casing {
  stroke: #ffffff;
  stroke-width: 7.5;
}

.flyover .travelled {
  stroke-width: 4.5;
}

.flyover .end-casing {
  stroke: #ffffff;
  stroke-width: 12;
}

.flyover .end {
  stroke: #0f172a;
  stroke-width: 6;
}

.flyover .marker-halo {
  stroke-width: 36;
  stroke-opacity: 0.22;
}

.flyover .marker-casing {
  stroke: #ffffff;
  stroke-width: 19;
}

.flyover .marker-core {
  stroke-width: 13;
}

/* The flyover has the camera, so gestures must not reach the map. */
body:has(.flyover) {
  pointer-events: none;
}
