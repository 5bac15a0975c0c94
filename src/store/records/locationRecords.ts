import * as v from 'valibot';
import type { Location } from '../../domain/location/types';
import { isKnownTimeZone } from '../../domain/time/zone';
import type { RecordDefinition } from '../RecordDefinition';
import { instantSchema } from './schemas';

// Coordinates and zone have no fallback: a guess at either would give wrong prayer times.
const locationSchema = v.nullable(
  v.object({
    lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
    lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
    tz: v.pipe(v.string(), v.check(isKnownTimeZone)),
    label: v.fallback(v.nullable(v.string()), null),
    countryCode: v.fallback(v.nullable(v.string()), null),
    source: v.fallback(v.picklist(['gps', 'manual']), 'manual'),
    acceptedAt: v.fallback(instantSchema, 0),
    deviceTz: v.fallback(v.string(), 'UTC'),
  }),
);

export const currentLocationRecord: RecordDefinition<Location | null> = {
  key: 'currentLocation',
  version: 1,
  schema: locationSchema,
  defaultValue: null,
};

export const homeLocationRecord: RecordDefinition<Location | null> = {
  ...currentLocationRecord,
  key: 'homeLocation',
};
