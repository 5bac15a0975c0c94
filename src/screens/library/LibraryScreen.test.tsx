import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { mockAndroidPlatform } from '../../../test/native/mockAndroidPlatform';
import { press, renderApp, settle, typeText } from '../../../test/renderApp';
import {
  findDua,
  getCategories,
  getDivineNameList,
  getDuasInCategory,
  getOpeningPhrase,
} from '../../content';
import { MAX_QUERY_LENGTH } from '../../domain/search/limits';

const SEARCH_FIELD = 'Search in English or Arabic';

async function searchLibrary(query) {
  await renderApp({ link: 'Tabs/Library' });
  await typeText(SEARCH_FIELD, query);
}

const getCategoryTile = name => screen.getByRole('button', { name: new RegExp(`^${name}, \\d`) });

describe('Library', () => {
  test('lists every category with its number of duas', async () => {
    await renderApp({ link: 'Tabs/Library' });

    for (const { id, name } of getCategories()) {
      expect(screen.getByLabelText(`${name}, ${getDuasInCategory(id).length} duas`)).toBeTruthy();
    }
  });

  test('a result opens its dua, and going back keeps the query', async () => {
    await searchLibrary('on waking');

    await press(/^On waking,/);
    expect(screen.getByText(findDua('on-waking').translation)).toBeOnTheScreen();
    await press('Back');

    expect(screen.getByLabelText(SEARCH_FIELD)).toHaveDisplayValue('on waking');
  });

  test('marks the matching word of a title', async () => {
    await searchLibrary('journey');

    expect(screen.getAllByTestId('title-match')[0]).toHaveTextContent('journey');
  });

  test.each(['ربنا اتنا', 'رَبَّنَآ ءَاتِنَا'])('finds Qur’an 2:201 from "%s"', async query => {
    await searchLibrary(query);

    expect(screen.getByRole('button', { name: /Qur’an 2:201$/ })).toBeOnTheScreen();
  });

  test('says that nothing matches and offers the categories', async () => {
    await searchLibrary('xylophone');

    expect(screen.getByText('No dua matches')).toBeOnTheScreen();
    expect(getCategoryTile('Travel')).toBeOnTheScreen();
  });

  test('treats a blank query as no search', async () => {
    await searchLibrary('   ');

    expect(screen.getByRole('button', { name: 'The 99 Names' })).toBeOnTheScreen();
  });

  test('limits the length of a query', async () => {
    await renderApp({ link: 'Tabs/Library' });

    expect(screen.getByLabelText(SEARCH_FIELD)).toHaveProp('maxLength', MAX_QUERY_LENGTH);
  });

  test('clearing the query shows the categories again', async () => {
    await searchLibrary('rain');

    await press('Clear search');

    expect(getCategoryTile('Travel')).toBeOnTheScreen();
  });

  test('Android’s back button clears the query first and then leaves the tab', async () => {
    const handlers = new Set();
    const spy = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
    const pressBack = () => settle(() => [...handlers].reverse().some(handler => handler()));
    mockAndroidPlatform();
    await searchLibrary('rain');

    await pressBack();
    expect(screen.getByLabelText(SEARCH_FIELD)).toHaveDisplayValue('');
    await pressBack();

    expect(screen.queryByLabelText(SEARCH_FIELD)).toBeNull();
    spy.mockRestore();
  });

  test('shows Arabic titles in the Arabic interface', async () => {
    await renderApp({ link: 'Tabs/Library', settings: { language: 'ar' } });

    await typeText('ابحث عن دعاء أو مناسبة', 'عند الاستيقاظ');

    expect(screen.getByLabelText('عند الاستيقاظ، صحيح، صحيح البخاري 6312')).toBeOnTheScreen();
  });
});

describe('Category', () => {
  test('a row shows the whole opening phrase, the grade and the source', async () => {
    await renderApp({ link: 'Category?categoryId=waking' });

    const phrase = screen.getByText(getOpeningPhrase(findDua('on-waking')));

    expect(phrase).not.toHaveProp('numberOfLines');
    expect(screen.getByLabelText('On waking, Sahih, Sahih al-Bukhari 6312')).toBeOnTheScreen();
  });

  test('labels a weak dua', async () => {
    await renderApp({ link: 'Category?categoryId=fasting' });

    expect(screen.getAllByText('Da‘if (weak)')[0]).toBeOnTheScreen();
  });

  test('leads to the program for the same occasion', async () => {
    await renderApp({ link: 'Category?categoryId=morning' });

    await press(/Read step by step/);

    expect(screen.getByText('Before you begin')).toBeOnTheScreen();
  });

  test('an unknown id leads back to the library', async () => {
    await renderApp({ link: 'Category?categoryId=unknown' });

    await press('Browse the library');

    expect(getCategoryTile('Travel')).toBeOnTheScreen();
  });
});

describe('Names', () => {
  const { names, provenanceNote } = getDivineNameList();

  test('opens from the Library with Arabic, transliteration and meaning', async () => {
    await renderApp({ link: 'Tabs/Library' });

    await press('The 99 Names');

    for (const text of [names[1].arabic, names[1].translit, names[1].meaning]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByText('Where this list comes from')).toBeOnTheScreen();
  });

  test('shows the whole provenance note with its sources', async () => {
    await renderApp({ link: 'Names' });

    await press('More about this list');

    expect(screen.getByText(provenanceNote)).toBeOnTheScreen();
    expect(screen.getByText('Jami‘ at-Tirmidhi 3507')).toBeOnTheScreen();
  });

  test('shows no Latin text in the Arabic interface', async () => {
    await renderApp({ link: 'Names', settings: { language: 'ar' } });

    expect(screen.getByText(names[1].meaningArabic)).toBeOnTheScreen();
    expect(screen.queryByText(/[a-z]/i)).toBeNull();
  });

  test('adds the transliteration that an Arabic reader turned on', async () => {
    await renderApp({ link: 'Names', settings: { language: 'ar', showTranslit: true } });

    expect(screen.getByText(names[1].translit)).toBeOnTheScreen();
  });
});
