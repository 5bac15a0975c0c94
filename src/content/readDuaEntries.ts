import type { DuaEntry } from './types';

/** Uses `require` so that the dua files are evaluated by the first call, not at start-up. */
export function readDuaEntries(): DuaEntry[] {
  const files: DuaEntry[][] = [
    require('./duas/morning.json'),
    require('./duas/evening.json'),
    require('./duas/sleep.json'),
    require('./duas/waking.json'),
    require('./duas/food.json'),
    require('./duas/home.json'),
    require('./duas/mosque.json'),
    require('./duas/prayer.json'),
    require('./duas/after-prayer.json'),
    require('./duas/night-prayer.json'),
    require('./duas/fasting.json'),
    require('./duas/hajj.json'),
    require('./duas/travel.json'),
    require('./duas/weather.json'),
    require('./duas/worry.json'),
    require('./duas/illness.json'),
    require('./duas/death.json'),
    require('./duas/family.json'),
    require('./duas/people.json'),
    require('./duas/provision.json'),
    require('./duas/quran.json'),
    require('./duas/comprehensive.json'),
    require('./duas/forgiveness.json'),
    require('./duas/protection.json'),
    require('./duas/praise.json'),
  ];
  return files.flat();
}
