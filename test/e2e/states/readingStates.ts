import { clickControl, type PreviewState } from './PreviewState';

const library = { screen: 'Tabs/Library' };
const savedItems = ['on-waking', 'when-it-rains', 'evening-the-good-of-this-night'].map(
  (duaId, savedAt) => ({ duaId, savedAt }),
);
const saved = { screen: 'Saved', records: { savedItems } };

function searchLibrary(text: string): PreviewState['prepare'] {
  return page => page.getByRole('searchbox').fill(text);
}

function clickByKey(key: string): PreviewState['prepare'] {
  return (page, t) => clickControl(page, t(key));
}

export const readingStates: PreviewState[] = [
  { name: 'library', query: library },
  { name: 'library-results', query: library, prepare: searchLibrary('duaa safar') },
  { name: 'library-no-match', query: library, prepare: searchLibrary('xylophone') },
  { name: 'category', query: { screen: 'Category?categoryId=fasting' } },
  { name: 'category-with-program', query: { screen: 'Category?categoryId=morning' } },
  { name: 'dua', query: { screen: 'DuaDetail?duaId=on-waking', records: { savedItems } } },
  { name: 'dua-cited-count', query: { screen: 'DuaDetail?duaId=surah-al-ikhlas' } },
  { name: 'dua-long-title', query: { screen: 'DuaDetail?duaId=evening-the-good-of-this-night' } },
  {
    name: 'dua-note',
    query: { screen: 'DuaDetail?duaId=maghrib-adhan' },
    prepare: clickByKey('dua.note.title'),
  },
  { name: 'dua-not-found', query: { screen: 'DuaDetail?duaId=unknown' } },
  {
    name: 'reader-options',
    query: { screen: 'DuaDetail?duaId=on-waking' },
    prepare: clickByKey('dua.options.title'),
  },
  { name: 'saved', query: saved },
  {
    name: 'saved-dimmed',
    query: saved,
    prepare: page => page.getByRole('checkbox').first().click(),
  },
  { name: 'saved-empty', query: { screen: 'Saved' } },
  { name: 'saved-unreadable', query: { screen: 'Saved', storage: 'unreadable' } },
  { name: 'share-card', query: { screen: 'ShareCard?duaId=on-waking' } },
  { name: 'share-card-longest', query: { screen: 'ShareCard?duaId=end-of-al-imran' } },
  {
    name: 'share-card-failed',
    query: { screen: 'ShareCard?duaId=maghrib-adhan', share: 'failing' },
    prepare: clickByKey('share.asImage'),
  },
  { name: 'names', query: { screen: 'Names' } },
  {
    name: 'names-provenance',
    query: { screen: 'Names' },
    prepare: clickByKey('names.provenance.open'),
  },
];
