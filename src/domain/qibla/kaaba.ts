import type { Coordinates } from '../location/types';

export const KAABA: Coordinates = { lat: 21.4225, lon: 39.8262 };
