import { createTestCorpus } from '../../test/content/createTestCorpus';
import { resolveRefs } from './resolveRefs';
import { verifyWording } from './verifyWording';

const PASSAGE = 'رَبِّ قِنِي عَذَابَكَ، يَوْمَ تَبْعَثُ عِبَادَكَ';
const RECORD = 'يَقُولُ " رَبِّ قِنِي عَذَابَكَ يَوْمَ تَبْعَثُ عِبَادَكَ " .';
const UNVOCALISED_RECORD = 'يقول: رب قني عذابك يوم تبعث عبادك';

function verify(arabic: string, refs: string[], records = {}, note = { english: '', arabic: '' }) {
  const corpus = createTestCorpus(records);
  const { citations } = resolveRefs(refs, corpus);
  return verifyWording({ arabic, citations, note }, corpus).faults;
}

function verifyAgainst(arabic: string, record: string) {
  return verify(arabic, ['muslim:1'], { 'muslim:1': record });
}

describe('a hadith passage', () => {
  test('passes when only punctuation differs', () => {
    expect(verifyAgainst(PASSAGE, RECORD)).toEqual([]);
  });

  test.each([
    ['a changed letter', 'تَبْعَثُ', 'تَبْعَلُ'],
    ['a changed dot', 'عَذَابَكَ', 'عَدَابَكَ'],
    ['a changed vowel', 'تَبْعَثُ', 'تُبْعَثُ'],
    ['a changed case ending', 'يَوْمَ', 'يَوْمُ'],
    ['a changed last vowel', 'عِبَادَكَ', 'عِبَادَكِ'],
    ['a missing vowel', 'عَذَابَكَ', 'عذَابَكَ'],
    ['a missing sukun', 'تَبْعَثُ', 'تَبعَثُ'],
    ['a missing shadda', 'رَبِّ', 'رَبِ'],
    ['a missing space', 'يَوْمَ تَبْعَثُ', 'يَوْمَتَبْعَثُ'],
    ['a missing word', 'يَوْمَ تَبْعَثُ', 'تَبْعَثُ'],
    ['a truncated last word', 'عِبَادَكَ', 'عِبَادَ'],
    ['a truncated first word', 'رَبِّ', 'بِّ'],
  ])('fails on %s and names the word', (_, original, changed) => {
    expect(verifyAgainst(PASSAGE.replace(original, changed), RECORD)).toEqual([
      expect.stringContaining(`"${changed.normalize('NFC')}"`),
    ]);
  });

  test.each([
    ['ه for ة', 'الْجَنَّهَ وَ', 'الْجَنَّةَ وَ'],
    ['a missing hamza', 'بِالْمَا', 'بِالْمَاءِ'],
    ['a bare alef for a hamza', 'اَعُوذُ', 'أَعُوذُ'],
    ['a hamza on a connecting alef', 'إِغْفِرْ', 'اغْفِرْ'],
    ['ي for an alef maqsura', 'عَلَيَّ', 'عَلَى'],
    ['ى for a consonant ي', 'شَىْءٍ', 'شَىْءٍ'],
    ['an honorific that the record lacks', 'بِمُحَمَّدٍ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ', 'بِمُحَمَّدٍ'],
  ])('fails on %s', (_, passage, record) => {
    expect(verifyAgainst(passage, record)).toHaveLength(1);
  });

  test.each([
    ['marks after lam-alef', 'لَا إِلَهَ إِلَّا اللَّهُ', 'لاَ إِلَهَ إِلاَّ اللَّهُ'],
    ['ى for ي', 'كُلِّ شَيْءٍ', 'كُلِّ شَىْءٍ'],
    ['tanwin on its alef', 'خَيْرًا مِنْهَا', 'خَيْراً مِنْهَا'],
    ['another hamza seat', 'يَئُودُهُ', 'يَؤُودُهُ'],
    ['a spelling without alef', 'رَبَّ السَّمَاوَاتِ', 'رَبَّ السَّمَوَاتِ'],
    ['a joined ما', 'بَعْدَ مَا أَمَاتَنَا', 'بَعْدَمَا أَمَاتَنَا'],
    ['an omitted mark', 'فِي الْأَرْضِ', 'فِي الأَرْضِ'],
    ['a pause form', 'اللَّهُ أَكْبَرُ', 'اللَّهُ أَكْبَرْ'],
    ['a sukun before a connecting alef', 'مِنَ النَّارِ', 'مِنْ النَّارِ'],
    ['a conjunction on the first word', 'اغْفِرْ لِي', 'فَاغْفِرْ لِي'],
    ['an honorific', 'بِمُحَمَّدٍ نَبِيًّا', 'بِمُحَمَّدٍ صلى الله عليه وسلم نَبِيًّا'],
  ])('passes when the record has %s', (_, passage, record) => {
    expect(verifyAgainst(passage, record)).toEqual([]);
  });

  test('needs a newline between parts that are not contiguous', () => {
    expect(verifyAgainst('رَبِّ قِنِي\nتَبْعَثُ عِبَادَكَ', RECORD)).toEqual([]);
    expect(verifyAgainst('رَبِّ قِنِي تَبْعَثُ عِبَادَكَ', RECORD)).toHaveLength(1);
  });

  test('passes when one of two records has its vowels', () => {
    const records = { 'muslim:1a': RECORD.replace('يَوْمَ', 'يَوْمُ'), 'muslim:1b': RECORD };
    expect(verify(PASSAGE, ['muslim:1'], records)).toEqual([]);
  });

  test('fails when a cited record contains no passage', () => {
    const records = { 'muslim:1': RECORD, 'muslim:2': 'سُبْحَانَ اللَّهِ' };
    expect(verify(PASSAGE, ['muslim:1', 'muslim:2'], records)).toEqual([
      'muslim:2 is in sourceRefs but contains no passage',
    ]);
  });
});

describe('an unvocalised record', () => {
  const note = { english: 'The vowels are ours.', arabic: 'والتشكيل منا.' };
  const unvocalised = { 'ibnsunni:1': UNVOCALISED_RECORD };
  const both = { ...unvocalised, 'muslim:1': RECORD };

  test('does not excuse a vowel that a vocalised one contradicts', () => {
    const passage = PASSAGE.replace('يَوْمَ', 'يَوْمُ');
    expect(verify(passage, ['ibnsunni:1', 'muslim:1'], both, note)).toHaveLength(1);
  });

  test('fails as the only source unless the notes mention the vowels', () => {
    expect(verify(PASSAGE, ['ibnsunni:1'], unvocalised)).toHaveLength(1);
    expect(verify(PASSAGE, ['ibnsunni:1'], unvocalised, note)).toEqual([]);
  });

  test('fails as the only source when the corpus has a vocalised one', () => {
    expect(verify(PASSAGE, ['ibnsunni:1'], both, note)).toEqual([
      'sourceRefs has no vocalised record, but muslim:1 is one',
    ]);
  });
});

describe('a Qur’an passage', () => {
  const AYAHS = 'اللَّهُ الصَّمَدُ ۝ لَمْ يَلِدْ وَلَمْ يُولَدْ';

  test('passes when it equals Tanzil’s text', () => {
    expect(verify(AYAHS, ['quran:112:2-3'])).toEqual([]);
  });

  test('may omit the conjunction of its first word', () => {
    expect(verify('لَمْ يَكُنْ لَهُ', ['quran:112:4'])).toEqual([]);
  });

  test.each([
    ['an added mark', 'يُولَدْ', 'يُوْلَدْ'],
    ['a changed last vowel', 'يُولَدْ', 'يُولَدُ'],
    ['a missing ۝', ' ۝', ''],
    ['an extra ۝', 'يَلِدْ', 'يَلِدْ ۝'],
  ])('fails on %s', (_, original, changed) => {
    expect(verify(AYAHS.replace(original, changed), ['quran:112:2-3'])).toHaveLength(1);
  });

  test('fails when the cited range is wider than the passage', () => {
    expect(verify(AYAHS, ['quran:112:2-4'])).toHaveLength(1);
  });
});
