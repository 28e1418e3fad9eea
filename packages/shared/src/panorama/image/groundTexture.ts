const OCTAVE_COUNT = 5;
/** The shortest wavelength as a fraction of the distance: about five pixels. */
const MIN_RELATIVE_WAVELENGTH = 0.004;
const MEAN_ABSOLUTE_NOISE = 0.18;

/** Fractal noise that stands in for the detail that the elevation model lacks. */
export interface GroundTexture {
  /** Mostly within ±1. */
  value: number;
  /** The height and gradient of the same noise with each octave folded into sharp ridges. */
  heightM: number;
  eastGradient: number;
  northGradient: number;
}

/** Returns a reproducible pseudo-random value in [−0.5, 0.5). */
function hashLatticePoint(x: number, y: number): number {
  const seed = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y, 0x165667b1);
  return Math.imul(seed ^ (seed >>> 15), 0x85ebca6b) / 2 ** 32;
}

/**
 * Sums the octaves of value noise that are resolved at `distanceM`. The finest fades out and the
 * coarsest fades in with distance, so the texture is continuous and never aliases.
 */
export function sampleGroundTexture(
  eastM: number,
  northM: number,
  distanceM: number,
): GroundTexture {
  const level = Math.log2(MIN_RELATIVE_WAVELENGTH * distanceM);
  const firstOctave = Math.floor(level);
  const fade = level - firstOctave;
  let frequency = 2 ** -firstOctave;
  let value = 0;
  let heightM = 0;
  let eastGradient = 0;
  let northGradient = 0;

  for (let index = 0; index <= OCTAVE_COUNT; index++, frequency /= 2) {
    const weight = Math.min(1, index + 1 - fade, OCTAVE_COUNT - index + fade);
    // Octaves are rotated alternately and shifted, which hides the lattice.
    const octave = firstOctave + index;
    const sin = octave & 1 ? 0.28 : 0.8;
    const cos = octave & 1 ? 0.96 : 0.6;
    const x = (cos * eastM + sin * northM) * frequency + octave * 17.3;
    const y = (cos * northM - sin * eastM) * frequency + octave * 5.7;

    const left = Math.floor(x);
    const top = Math.floor(y);
    const u = x - left;
    const v = y - top;
    const origin = hashLatticePoint(left, top);
    const deltaX = hashLatticePoint(left + 1, top) - origin;
    const deltaY = hashLatticePoint(left, top + 1) - origin;
    const deltaXY = hashLatticePoint(left + 1, top + 1) - origin - deltaX - deltaY;
    const easedU = u * u * (3 - 2 * u);
    const easedV = v * v * (3 - 2 * v);
    const gradientX = 6 * u * (1 - u) * (deltaX + deltaXY * easedV);
    const gradientY = 6 * v * (1 - v) * (deltaY + deltaXY * easedU);

    const noise = origin + deltaX * easedU + (deltaY + deltaXY * easedU) * easedV;
    const foldedWeight = noise > 0 ? -weight : weight;
    value += weight * noise;
    heightM += (weight * MEAN_ABSOLUTE_NOISE + foldedWeight * noise) / frequency;
    eastGradient += foldedWeight * (cos * gradientX - sin * gradientY);
    northGradient += foldedWeight * (sin * gradientX + cos * gradientY);
  }
  return { value, heightM, eastGradient, northGradient };
}
