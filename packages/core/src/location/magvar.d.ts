declare module 'magvar' {
  /** WMM2025 declination in degrees, positive east. */
  export function magvar(lat: number, lon: number, altitudeKm: number, date: Date): number;
}
