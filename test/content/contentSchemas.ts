import * as v from 'valibot';
import { SOURCE_COLLECTIONS } from '../../src/content/types';
import { PRAYERS, SCHOOLS } from '../../src/domain/prayer/types';

const HADITH_COLLECTIONS = SOURCE_COLLECTIONS.filter(name => name !== 'quran').join('|');
const SOURCE_REF = new RegExp(`^(?:(?:${HADITH_COLLECTIONS}):\\d+[a-z]?|quran:\\d+:\\d+(-\\d+)?)$`);

function createListSchema<T extends v.GenericSchema>(item: T, minLength = 1): v.GenericSchema {
  return v.pipe(
    v.array(item),
    v.minLength(minLength),
    v.check(items => new Set(items).size === items.length, 'has a duplicate item'),
  );
}

const text = v.pipe(
  v.string(),
  v.regex(/^\S+(?:(?: |\n\n?)\S+)*$/, 'is empty or has leading, trailing or repeated whitespace'),
  v.check(value => value === value.normalize('NFC'), 'is not NFC'),
);
const prose = v.pipe(text, v.regex(/^[^'"]*$/, 'has a straight quotation mark'));
const english = v.pipe(prose, v.regex(/[A-Za-z]/, 'has no Latin letter'));
const arabicProse = v.pipe(
  prose,
  v.regex(/^\P{Script=Latin}*$/u, 'has a Latin letter'),
  v.regex(/^[^٠-٩]*$/, 'has an Arabic-Indic digit'),
);
const recitedArabic = v.pipe(
  text,
  v.regex(/^[\u0621-\u063A\u0641-\u0652\u0670،۝ \n]+$/, 'has a character that is not recited'),
  v.regex(/[^،۝]$/, 'ends with a comma or ۝'),
);
const translit = v.pipe(
  text,
  v.regex(/^[abdf-nq-uwyzāīūḥṣḍṭẓ‘’,.;:!?۝ \n-]+$/iu, 'has a character outside the scheme'),
);
const slug = v.pipe(v.string(), v.regex(/^[a-z0-9]+(?:-[a-z0-9]+)*$/));
const positiveInteger = v.pipe(v.number(), v.integer(), v.minValue(1));
const refs = createListSchema(v.pipe(v.string(), v.regex(SOURCE_REF, 'is not a source ref')));
const keyword = v.pipe(
  text,
  v.check(value => value === value.toLowerCase(), 'is not lower case'),
);

export const duaSchema = v.strictObject({
  id: slug,
  category: slug,
  secondaryCategories: v.optional(createListSchema(slug)),
  title: english,
  titleArabic: arabicProse,
  arabic: recitedArabic,
  openingWordCount: positiveInteger,
  translit,
  translation: english,
  sourceRefs: refs,
  contextRefs: v.optional(refs),
  grade: v.picklist(['sahih', 'hasan', 'daif', 'quranic']),
  gradedBy: v.optional(
    v.picklist([
      'al-Albani',
      'al-Hakim',
      'al-Dhahabi',
      'al-Mundhiri',
      'al-Nawawi',
      'Ibn Hajar',
      'Husayn Salim Asad',
      "Shu'ayb al-Arna'ut",
    ]),
  ),
  isWordingFromAnotherOccasion: v.optional(v.literal(true)),
  citedCount: v.optional(positiveInteger),
  verificationNote: english,
  verificationNoteArabic: arabicProse,
  keywords: createListSchema(keyword, 5),
  wordingChanges: v.optional(
    createListSchema(v.strictObject({ sourceText: text, displayText: text, reason: text })),
  ),
});

export const categorySchema = v.strictObject({
  id: slug,
  name: english,
  nameArabic: arabicProse,
  group: v.picklist(['daily', 'worship', 'occasions', 'general']),
  order: positiveInteger,
  icon: slug,
  keywords: createListSchema(keyword),
  leadingDuaIds: v.optional(createListSchema(slug)),
});

export const programSchema = v.strictObject({
  id: slug,
  title: english,
  titleArabic: arabicProse,
  introNote: english,
  introNoteArabic: arabicProse,
  steps: createListSchema(v.strictObject({ duaId: slug, count: positiveInteger })),
});

export const dhikrSchema = v.strictObject({
  id: slug,
  name: english,
  nameArabic: arabicProse,
  arabic: recitedArabic,
  translit,
  translation: english,
  citedCount: positiveInteger,
  occasion: english,
  occasionArabic: arabicProse,
  sourceRefs: refs,
  contextRefs: refs,
});

export const divineNameListSchema = v.strictObject({
  provenanceNote: english,
  provenanceNoteArabic: arabicProse,
  sourceRefs: refs,
  contextRefs: refs,
  names: v.array(
    v.strictObject({
      index: positiveInteger,
      arabic: recitedArabic,
      translit,
      meaning: english,
      meaningArabic: arabicProse,
    }),
  ),
});

const optionalNote = { note: v.optional(english), noteArabic: v.optional(arabicProse) };

export const prayerRakahSchema = v.strictObject({
  prayer: v.picklist([...PRAYERS, 'jumuah']),
  school: v.picklist(SCHOOLS),
  units: createListSchema(
    v.strictObject({
      name: english,
      nameArabic: arabicProse,
      ruling: v.picklist(['fard', 'sunnahMuakkadah', 'sunnah', 'witr', 'nafl']),
      rulingLabel: english,
      rulingLabelArabic: arabicProse,
      count: positiveInteger,
      obligatory: v.boolean(),
      ...optionalNote,
    }),
  ),
  windowNote: v.optional(english),
  windowNoteArabic: v.optional(arabicProse),
  ...optionalNote,
  sources: createListSchema(
    v.strictObject({
      book: english,
      bookArabic: arabicProse,
      author: english,
      authorArabic: arabicProse,
      passageIds: createListSchema(slug),
    }),
  ),
  hadithRefs: refs,
});
