import type { School } from '../domain/prayer/types';
import type { PrayerRakah } from './types';

export function getPrayerGuide(): PrayerRakah[] {
  return require('./prayerGuide.json');
}

export function getPrayerRakah(prayer: PrayerRakah['prayer'], school: School): PrayerRakah {
  const rakah = getPrayerGuide().find(entry => entry.prayer === prayer && entry.school === school);
  if (!rakah) {
    throw new Error(`prayerGuide.json has no entry for prayer "${prayer}" and school "${school}"`);
  }
  return rakah;
}
