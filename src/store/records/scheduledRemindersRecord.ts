import * as v from 'valibot';
import { PRAYERS } from '../../domain/prayer/types';
import type { ScheduledReminder } from '../../domain/reminders/types';
import type { RecordDefinition } from '../RecordDefinition';
import { createListSchema, instantSchema, localDateSchema } from './schemas';

export const scheduledRemindersRecord: RecordDefinition<ScheduledReminder[]> = {
  key: 'scheduledReminders',
  version: 1,
  schema: createListSchema(
    v.object({
      id: v.string(),
      kind: v.picklist(['prayer', 'adhkar']),
      subject: v.picklist([...PRAYERS, 'morning', 'evening']),
      fireAt: instantSchema,
      localDate: localDateSchema,
    }),
  ),
  defaultValue: [],
  isDisposable: true,
};
