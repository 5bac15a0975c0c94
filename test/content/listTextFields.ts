const UNDISPLAYED_FIELDS = [
  'id',
  'duaId',
  'leadingDuaIds',
  'gradedBy',
  'keywords',
  'wordingChanges',
];

interface TextField {
  field: string;
  text: string;
}

/** Returns each displayed string in `value` with its key. Newlines become spaces. */
export function listTextFields(value: unknown, field = ''): TextField[] {
  if (typeof value === 'string') {
    return [{ field, text: value.replace(/\n/g, ' ') }];
  }
  return Object.entries(value as object)
    .filter(([key]) => !UNDISPLAYED_FIELDS.includes(key))
    .flatMap(([key, child]) => listTextFields(child, key));
}
