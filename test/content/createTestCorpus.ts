import { createCorpus } from '../../scripts/content/createCorpus';
import type { Corpus } from '../../scripts/content/types';

/** The text of a hadith record, then its label by each grader. */
type HadithFixture = string | [arabic: string, labelsByGrader: Record<string, string>];

/** Returns a corpus of `hadithByRef`, Qur'an 112:2-4 and one Hanafi passage. */
export function createTestCorpus(hadithByRef: Record<string, HadithFixture> = {}): Corpus {
  return createCorpus({
    hadith: Object.entries(hadithByRef).map(([ref, fixture]) => {
      const [collection = '', number = ''] = ref.split(':');
      const [arabic, labels] = typeof fixture === 'string' ? [fixture, {}] : fixture;
      const grades = Object.entries<string>(labels).map(([grader, grade]) => ({ grader, grade }));
      return { collection, number, arabic, grades };
    }),
    ayahs: [
      { surah: 112, ayah: 2, arabic: 'اللَّهُ الصَّمَدُ' },
      { surah: 112, ayah: 3, arabic: 'لَمْ يَلِدْ وَلَمْ يُولَدْ' },
      { surah: 112, ayah: 4, arabic: 'وَلَمْ يَكُنْ لَهُ كُفُوًا أَحَدٌ' },
    ],
    fiqhPassages: [{ id: 'hanafi-01', school: 'hanafi' }],
  });
}
