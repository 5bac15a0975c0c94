import * as v from 'valibot';
import type { RecordDefinition } from '../RecordDefinition';
import { createListSchema, instantSchema } from './schemas';

const savedItemSchema = v.object({
  duaId: v.string(),
  savedAt: v.fallback(instantSchema, 0),
});

export type SavedItem = v.InferOutput<typeof savedItemSchema>;

export const savedItemsRecord: RecordDefinition<SavedItem[]> = {
  key: 'savedItems',
  version: 1,
  schema: createListSchema(savedItemSchema),
  defaultValue: [],
};
