import { getDhikrList, getDivineNameList, getDuas, getPrayerGuide } from '../../src/content';
import ayahs from '../../src/content/ayahs.json';
import { readCorpus } from './readCorpus';
import { verifyAyah } from './verifyAyah';
import { verifyDhikr } from './verifyDhikr';
import { verifyDivineNames } from './verifyDivineNames';
import { verifyDua } from './verifyDua';
import { verifyPrayerRakah } from './verifyPrayerRakah';

const EXIT_FAULTS = 1;
const EXIT_BAD_INPUT = 2;

function prefixFaults(entryId: string, faults: string[]): string[] {
  return faults.map(fault => `${entryId}: ${fault}`);
}

/** Prints each fault and a summary line, and returns the fault count. */
function verifyContent(corpusDirectory: string | undefined): number {
  if (!corpusDirectory) {
    throw new Error('Usage: npm run verify:content -- <corpus_directory>');
  }
  const corpus = readCorpus(corpusDirectory);
  const faults = [
    ...getDuas().flatMap(dua => prefixFaults(dua.id, verifyDua(dua, corpus))),
    ...getDhikrList().flatMap(dhikr => prefixFaults(dhikr.id, verifyDhikr(dhikr, corpus))),
    ...Object.entries(ayahs).flatMap(([id, ayah]) => prefixFaults(id, verifyAyah(ayah, corpus))),
    ...prefixFaults('divine-names', verifyDivineNames(getDivineNameList(), corpus)),
    ...getPrayerGuide().flatMap(rakah =>
      prefixFaults(`${rakah.school}-${rakah.prayer}`, verifyPrayerRakah(rakah, corpus)),
    ),
  ];
  faults.forEach(fault => console.log(fault));
  console.log(
    `Checked ${getDuas().length} duas, ${getDhikrList().length} dhikr, ` +
      `${getDivineNameList().names.length} Names and ${getPrayerGuide().length} prayer guide ` +
      `entries. Faults: ${faults.length}.`,
  );
  return faults.length;
}

try {
  process.exitCode = verifyContent(process.argv[2]) > 0 ? EXIT_FAULTS : 0;
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = EXIT_BAD_INPUT;
}
