.labels {
  --text: #0f172a;
  --secondary: #334155;
  --halo: rgb(255 255 255 / 0.9);
  --primary: #15803d;
  --on-primary: #ffffff;
  --hut: #14532d;
  --water: #1d5f96;
  --trail: #9a3412;
  --touring: #86198f;
  --contour: #5f5038;

  position: absolute;
  top: 0;
  left: 0;
  /* A touch that began on a label would end when that label is removed. */
  pointer-events: none;
}

[data-color-scheme="dark"] .labels {
  --text: #f8fafc;
  --secondary: #cbd5e1;
  --halo: rgb(11 18 32 / 0.8);
  --primary: #4ade80;
  --on-primary: #052e16;
  --hut: #bbf7d0;
  --water: #a5d0f5;
  --trail: #fdba74;
  --touring: #f5d0fe;
  --contour: #cbd5e1;
}

.label {
  position: absolute;
  display: flex;
  flex-direction: column;
  align-items: center;
  color: var(--text);
}

.label .text {
  position: relative;
  top: var(--text-offset);
  white-space: pre;
  text-align: center;
  text-shadow:
    1px 0 1px var(--halo),
    -1px 0 1px var(--halo),
    0 1px 1px var(--halo),
    0 -1px 1px var(--halo),
    1px 1px 1px var(--halo),
    -1px 1px 1px var(--halo),
    1px -1px 1px var(--halo),
    -1px -1px 1px var(--halo);
}

.label .detail,
.label.village,
.label.hamlet {
  color: var(--secondary);
}

.label.waterway {
  color: var(--water);
}

.label.trail {
  color: var(--trail);
}

.label.touring {
  color: var(--touring);
}

.label.contour .text {
  color: var(--contour);
  text-shadow:
    0 0 2px var(--halo),
    0 0 2px var(--halo),
    0 0 2px var(--halo);
}

.label .symbol {
  position: relative;
  box-sizing: border-box;
}

.label .symbol::after {
  content: "";
  position: absolute;
  inset: 0;
}

.peak .symbol {
  width: 15px;
  height: 12px;
  margin-top: 1px;
  background: var(--halo);
  clip-path: polygon(50% 0, 100% 100%, 0 100%);
}

.peak .symbol::after {
  background: currentcolor;
  clip-path: polygon(50% 20%, 84% 89%, 16% 89%);
}

.label.hut {
  flex-direction: column-reverse;
  color: var(--hut);
}

.hut .symbol {
  width: 22px;
  height: 22px;
  margin-bottom: 2px;
  border: 1.5px solid var(--on-primary);
  border-radius: 50%;
  background: var(--primary);
  box-shadow: 0 1px 2px rgb(15 23 42 / 0.35);
}

.hut .symbol::after {
  background: var(--on-primary);
  /* prettier-ignore */
  clip-path: polygon(
    50% 18%, 84% 50%, 73% 50%, 73% 75%, 57% 75%, 57% 56%,
    43% 56%, 43% 75%, 27% 75%, 27% 50%, 16% 50%
  );
}

.label .count:not(:empty) {
  position: absolute;
  bottom: -2px;
  left: calc(50% + 9px);
  padding: 0 5px;
  border-radius: 7px;
  background: var(--primary);
  color: var(--on-primary);
}

.label.selected {
  color: var(--primary);
}

.label.selected .text {
  padding: 5px 10px;
  border-radius: 12px;
  background: var(--primary);
  box-shadow: 0 2px 6px rgb(15 23 42 / 0.35);
  text-shadow: none;
}

.label.selected .text,
.label.selected .detail {
  color: var(--on-primary);
}

@media (prefers-reduced-motion: no-preference) {
  .label {
    animation: fade-in 200ms;
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
