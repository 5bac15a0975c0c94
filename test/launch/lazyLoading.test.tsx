import { readdirSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const DUA_FILES = readdirSync(path.join(SOURCE_DIRECTORY, 'content/duas')).map(
  name => `content/duas/${name}`,
);
/** Building the search index reads these. */
const SEARCH_FILES = ['domain/search/synonyms.json', 'domain/search/wordLists.json'];
const CITY_FILE = 'content/cities/cities.json';

const evaluatedFiles: string[] = [];
for (const file of [...DUA_FILES, ...SEARCH_FILES, CITY_FILE]) {
  const filePath = path.join(SOURCE_DIRECTORY, file);
  jest.doMock(filePath, () => {
    evaluatedFiles.push(file);
    return jest.requireActual(filePath);
  });
}

// An `import` would be hoisted above the mocks, and a static import of the data would go unseen.
const { press, renderApp, typeText } = require('../renderApp');
const { allReminders } = require('../reminderSettings');

// This runs first, because a module is evaluated once for the whole file.
test('launching to Today evaluates no dua, search index or city', async () => {
  await renderApp({ settings: { reminders: allReminders } });

  expect(screen.getByTestId('next-prayer')).toBeOnTheScreen();
  expect(evaluatedFiles).toEqual([]);
});

test('opening the Library evaluates the duas and builds the search index', async () => {
  await renderApp();

  await press('Library', 'tab');

  expect(evaluatedFiles).toEqual(expect.arrayContaining([...DUA_FILES, ...SEARCH_FILES]));
});

test('searching for a city evaluates the city list', async () => {
  await renderApp({ link: 'CitySearch?target=current' });

  await typeText('City name', 'leeds');

  expect(evaluatedFiles).toContain(CITY_FILE);
});
