export { findCategory, getCategories } from './categoryList';
export { findDua, getDuas, getDuasInCategory } from './duaLibrary';
export { getDhikrList } from './getDhikrList';
export { getDivineNameList } from './getDivineNameList';
export { getOpeningPhrase } from './getOpeningPhrase';
export { parseSourceRef } from './parseSourceRef';
export { getPrayerGuide, getPrayerRakah } from './prayerRakahList';
export { getProgram, getPrograms } from './programList';
export * from './types';
