import * as v from 'valibot';
import type { RecordDefinition } from '../RecordDefinition';
import { instantSchema } from './schemas';

const weatherHistorySchema = v.object({
  /** The last rain observed at the current location. */
  lastRainAt: v.fallback(v.nullable(instantSchema), null),
  /** The last observation at home of a weather event that was already notified. */
  notifiedEventSeenAt: v.fallback(v.nullable(instantSchema), null),
});

export type WeatherHistory = v.InferOutput<typeof weatherHistorySchema>;

export const weatherHistoryRecord: RecordDefinition<WeatherHistory> = {
  key: 'weatherHistory',
  version: 1,
  schema: weatherHistorySchema,
  defaultValue: v.parse(weatherHistorySchema, {}),
  isDisposable: true,
};
