import { createDuaEntry } from '../../test/content/createDuaEntry';
import { createDua } from './createDua';

test('arabicPlain has no vowel marks', () => {
  expect(createDua(createDuaEntry({ arabic: 'الرَّحْمَٰنِ، خَيْرًا' })).arabicPlain).toBe('الرحمن، خيرا');
});

test('translitPlain has no apostrophes or hyphens', () => {
  const dua = createDua(createDuaEntry({ translit: 'As-samī‘u shay’un' }));
  expect(dua.translitPlain).toBe('Assamīu shayun');
});

test('arabicPlain is derived on first access and then cached', () => {
  const entry = createDuaEntry({ arabic: 'قَبْلَ' });
  const dua = createDua(entry);
  entry.arabic = 'أَوَّلُ';
  expect(dua.arabicPlain).toBe('أول');
  entry.arabic = 'بَعْدَ';
  expect(dua.arabicPlain).toBe('أول');
});
