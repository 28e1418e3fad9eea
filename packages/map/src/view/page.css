html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  user-select: none;
  -webkit-touch-callout: none;
}

canvas {
  outline: none;
}

.marker {
  position: absolute;
  top: -22px;
  left: -22px;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  pointer-events: none;
  will-change: transform;
}

.marker.occluded {
  opacity: 0.55;
}

.marker span {
  box-sizing: border-box;
  width: 20px;
  height: 20px;
  border: 3px solid #ffffff;
  border-radius: 50%;
  background: #2563eb;
  box-shadow: 0 1px 4px rgb(15 23 42 / 0.45);
}

.marker.position {
  background: rgb(37 99 235 / 0.2);
}

.marker.cursor {
  z-index: 2;
}

.marker.cursor span {
  width: 18px;
  height: 18px;
  background: #0f172a;
}

.marker.waypoint {
  z-index: 1;
  pointer-events: auto;
}

.marker.waypoint span {
  width: auto;
  min-width: 28px;
  height: 28px;
  padding: 0 4px;
  border-width: 2px;
  border-radius: 14px;
  color: #ffffff;
  font:
    600 13px/24px Inter,
    sans-serif;
  text-align: center;
}

.marker.waypoint.selected {
  background: rgb(37 99 235 / 0.35);
}

/* The sharp corner of the rotated square is at the marker's centre. */
.marker.pin span {
  width: 26px;
  height: 26px;
  border-width: 2px;
  border-bottom-right-radius: 0;
  background: radial-gradient(circle, #ffffff 4px, #15803d 5px);
  transform: translateY(-18px) rotate(45deg);
}
