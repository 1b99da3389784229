declare module 'magvar' {
  /** Declination is in degrees, east positive, and `f` is the strength in nT. `when` is a date or a decimal year. */
  export function magneticField(
    lat: number,
    lon: number,
    heightKm: number,
    when: Date | number,
  ): { declination: number; f: number };
}
