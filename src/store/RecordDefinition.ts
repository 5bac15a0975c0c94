import type { GenericSchema } from 'valibot';

export interface RecordDefinition<Value> {
  key: string;
  version: number;
  /** Validates stored data. A bad field or list item must fall back alone. */
  schema: GenericSchema<unknown, Value>;
  defaultValue: Value;
  /** True for a record that must leave no copy behind, so it is never backed up. */
  isDisposable?: boolean;
}
