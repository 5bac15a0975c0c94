import { SOURCE_COLLECTIONS, type ParsedSourceRef, type SourceRef } from './types';

const HADITH_NUMBER = /^[1-9]\d*[a-z]?$/;
const AYAH_RANGE = /^[1-9]\d*:[1-9]\d*(-[1-9]\d*)?$/;

/** Splits `ref` at its first colon. Throws if the collection is unknown or the number malformed. */
export function parseSourceRef(ref: SourceRef): ParsedSourceRef {
  const [prefix, ...numberParts] = ref.split(':');
  const collection = SOURCE_COLLECTIONS.find(name => name === prefix);
  const number = numberParts.join(':');
  if (!collection || !(collection === 'quran' ? AYAH_RANGE : HADITH_NUMBER).test(number)) {
    throw new Error(`ref "${ref}" is not <collection>:<number> with a citable collection`);
  }
  return { collection, number };
}
