declare module 'magvar' {
  /** Degrees, east positive. A numeric `when` is a decimal year, not epoch milliseconds. */
  export function magvar(
    latitude: number,
    longitude: number,
    altitudeKm?: number,
    when?: number | Date,
  ): number;

  /** The first year in which the model is valid. */
  export const MODEL_EPOCH: number;
  /** The first year in which the model is no longer valid. */
  export const MODEL_VALID_UNTIL: number;
}
