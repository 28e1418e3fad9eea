import { normalizeAzimuth } from "@toposcope/shared/geo";
import { clamp } from "@toposcope/shared/math";

import { updateSimulator, useSimulatorStore } from "../simulator/simulatorStore";
import { getTruePose } from "./simulatedOrientation";

const TURN_SPEED_DEG_PER_S = 25;
const MAX_PITCH_DEG = 80;

const pressedKeys = new Set<string>();

function getAxisInput(negativeKey: string, positiveKey: string): number {
  return Number(pressedKeys.has(positiveKey)) - Number(pressedKeys.has(negativeKey));
}

function turnPhone(stepDeg: number): void {
  const { azimuthDeg, pitchDeg, rollDeg } = getTruePose(useSimulatorStore.getState());
  const sidewaysDeg = stepDeg * getAxisInput("ArrowLeft", "ArrowRight");
  const upwardDeg = stepDeg * getAxisInput("ArrowDown", "ArrowUp");
  const isRolling = pressedKeys.has("Shift");
  updateSimulator({
    pose: {
      azimuthDeg: isRolling ? azimuthDeg : normalizeAzimuth(azimuthDeg + sidewaysDeg),
      pitchDeg: clamp(pitchDeg + upwardDeg, -MAX_PITCH_DEG, MAX_PITCH_DEG),
      rollDeg: isRolling ? rollDeg + sidewaysDeg : rollDeg,
    },
  });
}

/** Turns the simulated phone while an arrow key is held. With Shift, left and right roll it. */
export function attachArrowKeys(): void {
  let frameId = 0;

  function scheduleTurn(previousTimeMs: number) {
    cancelAnimationFrame(frameId);
    if (![...pressedKeys].some((key) => key.startsWith("Arrow"))) return;
    frameId = requestAnimationFrame(() => {
      const timeMs = performance.now();
      turnPhone((TURN_SPEED_DEG_PER_S * (timeMs - previousTimeMs)) / 1000);
      scheduleTurn(timeMs);
    });
  }

  window.addEventListener("keydown", ({ key, repeat, target }) => {
    if (repeat || target instanceof HTMLInputElement) return;
    pressedKeys.add(key);
    scheduleTurn(performance.now());
  });
  window.addEventListener("keyup", ({ key }) => pressedKeys.delete(key));
  window.addEventListener("blur", () => pressedKeys.clear());
}
