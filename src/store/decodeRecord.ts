import { dequal } from 'dequal';
import * as v from 'valibot';
import type { RecordDefinition } from './RecordDefinition';

export interface DecodedRecord<Value> {
  value: Value;
  /** True when writing `value` back would discard part of the stored text. */
  isLossy: boolean;
  isNewerVersion: boolean;
}

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.unknown() }),
);

export function decodeRecord<Value>(
  storedText: string | null,
  { schema, defaultValue, version }: RecordDefinition<Value>,
): DecodedRecord<Value> {
  const envelope = v.safeParse(envelopeSchema, storedText);
  if (!envelope.success) {
    return { value: defaultValue, isLossy: storedText !== null, isNewerVersion: false };
  }
  const data = v.safeParse(schema, envelope.output.data);
  const value = data.success ? data.output : defaultValue;
  return {
    value,
    isLossy: !dequal(value, envelope.output.data),
    isNewerVersion: envelope.output.version > version,
  };
}
