import { parseArabic } from './parseArabic';
import type { CorpusRecord, Occurrence, ParsedArabic } from './types';

const HONORIFICS = [
  'صلى الله عليه وسلم',
  'رضي الله عنهما',
  'رضي الله عنهم',
  'رضي الله عنها',
  'رضي الله عنه',
];
const HONORIFIC_PATTERN = new RegExp(
  HONORIFICS.map(phrase => phrase.replace(/./g, '$&\\p{M}*').replace(/[ىي]/g, '[ىي]')).join('|'),
  'gu',
);

/** The conjunction و or ف, the particle ل, or a conjunction and then the particle. */
const OMISSIBLE_PREFIX = /^[وف]?ل?$/;

const readingsByRecord = new WeakMap<CorpusRecord, ParsedArabic[]>();

/** A passage may keep or omit the honorifics of `record`, so both readings are searched. */
function getReadings(record: CorpusRecord): ParsedArabic[] {
  let readings = readingsByRecord.get(record);
  if (!readings) {
    const texts = new Set([record.arabic.replace(HONORIFIC_PATTERN, ' '), record.arabic]);
    readings = [...texts].map(parseArabic);
    readingsByRecord.set(record, readings);
  }
  return readings;
}

function findInReading(key: string, reading: ParsedArabic, record: CorpusRecord): Occurrence[] {
  const occurrences: Occurrence[] = [];
  let start = key === '' ? -1 : reading.key.indexOf(key);
  for (; start >= 0; start = reading.key.indexOf(key, start + 1)) {
    const end = start + key.length;
    const prefix = reading.key.slice(start - (reading.letters[start]?.indexInWord ?? 0), start);
    const endsWord = (reading.letters[end]?.indexInWord ?? 0) === 0;
    if (endsWord && OMISSIBLE_PREFIX.test(prefix)) {
      occurrences.push({ record, letters: reading.letters.slice(start, end) });
    }
  }
  return occurrences;
}

/** Returns each occurrence of the folded letters `key`, as whole words, in `records`. */
export function findOccurrences(key: string, records: CorpusRecord[]): Occurrence[] {
  return records.flatMap(
    record =>
      getReadings(record)
        .map(reading => findInReading(key, reading, record))
        .find(occurrences => occurrences.length > 0) ?? [],
  );
}
