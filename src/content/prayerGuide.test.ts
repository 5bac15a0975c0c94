import { findFaults } from '../../test/content/findFaults';
import { PRAYERS, SCHOOLS } from '../domain/prayer/types';
import { getPrayerGuide, getPrayerRakah } from '.';

const FARD_COUNTS = { fajr: 2, dhuhr: 4, asr: 4, maghrib: 3, isha: 4, jumuah: 2 };

const entries = getPrayerGuide().map(rakah => ({
  ...rakah,
  id: `${rakah.school}-${rakah.prayer}`,
}));

test('each school has one entry for each prayer and for Jumu‘ah', () => {
  const expectedIds = SCHOOLS.flatMap(school =>
    [...PRAYERS, 'jumuah'].map(prayer => `${school}-${prayer}`),
  );
  expect(entries.map(entry => entry.id).sort()).toEqual(expectedIds.sort());
});

test('each entry has one fard unit, with the count that all schools agree on', () => {
  const faults = findFaults(entries, ({ prayer, units }) => {
    const counts = units.filter(unit => unit.ruling === 'fard').map(unit => unit.count);
    return counts.join() !== String(FARD_COUNTS[prayer]) && `fard counts are [${counts}]`;
  });
  expect(faults).toEqual([]);
});

test('only the fard and Hanafi witr are obligatory', () => {
  const faults = findFaults(entries, ({ school, units }) =>
    units.map(({ name, ruling, obligatory }) => {
      const expected = ruling === 'fard' || (ruling === 'witr' && school === 'hanafi');
      return obligatory !== expected && name;
    }),
  );
  expect(faults).toEqual([]);
});

test('witr is the last unit of Isha and is in no other prayer', () => {
  const faults = findFaults(entries, ({ prayer, units }) => {
    const witrIndex = units.findIndex(unit => unit.ruling === 'witr');
    return witrIndex !== (prayer === 'isha' ? units.length - 1 : -1) && `index ${witrIndex}`;
  });
  expect(faults).toEqual([]);
});

test('Hanafi witr is three rak‘ahs and wajib', () => {
  expect(getPrayerRakah('isha', 'hanafi').units.at(-1)).toMatchObject({
    count: 3,
    rulingLabel: expect.stringContaining('Wajib'),
  });
});

test('Hanafi Maghrib is three fard and two emphasised sunnah', () => {
  expect(getPrayerRakah('maghrib', 'hanafi').units).toMatchObject([
    { ruling: 'fard', count: 3 },
    { ruling: 'sunnahMuakkadah', count: 2 },
  ]);
});

test('each note exists in both languages or in neither', () => {
  const faults = findFaults(entries, entry => [
    !entry.windowNote !== !entry.windowNoteArabic && 'windowNote',
    ...[entry, ...entry.units].map(({ note, noteArabic }) => !note !== !noteArabic && 'note'),
  ]);
  expect(faults).toEqual([]);
});

test('each Maliki prayer states the limit of its preferred time', () => {
  expect(PRAYERS.filter(prayer => !getPrayerRakah(prayer, 'maliki').windowNote)).toEqual([]);
});
