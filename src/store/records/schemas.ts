import * as v from 'valibot';

const MAX_INSTANT = Date.UTC(9999, 0, 1);

export function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** A list that keeps its valid items and drops the others. */
export function createListSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.array(v.fallback(v.nullable(itemSchema), null)),
    v.transform(items => items.filter((item): item is Item => item !== null)),
  );
}

export const instantSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_INSTANT));
export const localDateSchema = v.pipe(v.string(), v.isoDate());
export const countSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);
