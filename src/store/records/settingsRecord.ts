import * as v from 'valibot';
import { METHOD_IDS } from '../../domain/prayer/methods';
import {
  ASR_METHODS,
  HIGH_LATITUDE_RULES,
  MAX_CORRECTION_MINUTES,
  PRAYERS,
  SCHOOLS,
} from '../../domain/prayer/types';
import { MAX_REMINDER_OFFSET_MINUTES } from '../../domain/reminders/types';
import { LANGUAGES, TEXT_SIZES, THEME_PREFERENCES } from '../../domain/preferences';
import type { RecordDefinition } from '../RecordDefinition';
import { createIntegerSchema } from './schemas';

export const MAX_HIJRI_OFFSET_DAYS = 2;

/** An object whose entries all have fallbacks, and which itself falls back to them. */
function createSectionSchema<Entries extends v.ObjectEntries>(
  entries: Entries,
): v.GenericSchema<unknown, v.InferOutput<v.ObjectSchema<Entries, undefined>>> {
  const schema = v.object(entries);
  return v.fallback(schema, v.parse(schema, {}));
}

const flagSchema = v.fallback(v.boolean(), false);
const layerPreferenceSchema = v.fallback(v.nullable(v.boolean()), null);
const adhkarTimeSchema = v.fallback(v.nullable(v.pipe(v.string(), v.isoTime())), null);
const correctionSchema = v.fallback(
  createIntegerSchema(-MAX_CORRECTION_MINUTES, MAX_CORRECTION_MINUTES),
  0,
);

const settingsSchema = v.object({
  onboarded: flagSchema,
  /** Null until the user chooses; Hanafi counts then apply. */
  school: v.fallback(v.nullable(v.picklist(SCHOOLS)), null),
  method: v.fallback(v.picklist(METHOD_IDS), 'MuslimWorldLeague'),
  asr: v.fallback(v.picklist(ASR_METHODS), 'standard'),
  highLat: v.fallback(v.picklist(HIGH_LATITUDE_RULES), 'middleOfTheNight'),
  corrections: createSectionSchema(v.entriesFromList(PRAYERS, correctionSchema)),
  hijriOffset: v.fallback(createIntegerSchema(-MAX_HIJRI_OFFSET_DAYS, MAX_HIJRI_OFFSET_DAYS), 0),
  reminders: createSectionSchema({
    prayers: createSectionSchema(v.entriesFromList(PRAYERS, flagSchema)),
    offsetMin: v.fallback(createIntegerSchema(0, MAX_REMINDER_OFFSET_MINUTES), 0),
    morningAdhkar: adhkarTimeSchema,
    eveningAdhkar: adhkarTimeSchema,
  }),
  weatherMoments: flagSchema,
  backgroundWeather: flagSchema,
  /** Null follows the phone. */
  language: v.fallback(v.nullable(v.picklist(LANGUAGES)), null),
  theme: v.fallback(v.picklist(THEME_PREFERENCES), 'system'),
  textSize: v.fallback(v.picklist(TEXT_SIZES), 'medium'),
  /** Null shows the layer in the English interface and hides it in the Arabic one. */
  showTranslit: layerPreferenceSchema,
  showTranslation: layerPreferenceSchema,
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const settingsRecord: RecordDefinition<Settings> = {
  key: 'settings',
  version: 1,
  schema: settingsSchema,
  defaultValue: v.parse(settingsSchema, {}),
};
