declare module "magvar" {
  /** Returns today's magnetic declination in degrees, positive to the east. */
  export function magvar(lat: number, lon: number): number;
}
