import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { press, renderApp } from '../../../test/renderApp';
import { findDua, getDuas } from '../../content';
import { formatSourceRef } from '../../i18n/formatSourceRef';
import { getI18n } from '../../i18n/getI18n';

const wakingDua = findDua('on-waking');
const weakDua = getDuas().find(dua => dua.grade === 'daif' && dua.gradedBy === 'al-Albani');

const openDua = (duaId, settings?) => renderApp({ link: `DuaDetail?duaId=${duaId}`, settings });
const openCard = (duaId, settings?) => renderApp({ link: `ShareCard?duaId=${duaId}`, settings });
const getTextStyle = text => StyleSheet.flatten(screen.getByText(text).props.style);

describe('DuaDetail', () => {
  test('lists every source and context reference', async () => {
    const dua = getDuas().find(entry => entry.sourceRefs.length > 1 && entry.contextRefs);
    await openDua(dua.id);

    for (const ref of [...dua.sourceRefs, ...dua.contextRefs]) {
      const source = formatSourceRef(getI18n('en').t, ref);
      expect(screen.getByText(source, { exact: false })).toBeOnTheScreen();
    }
  });

  test('names a weak grade and its grader', async () => {
    await openDua(weakDua.id);

    expect(screen.getAllByText('Da‘if (weak)')).toHaveLength(2);
    expect(screen.getByText('Graded by al-Albani')).toBeOnTheScreen();
  });

  test('shows a cited count', async () => {
    await openDua('surah-al-ikhlas');

    expect(screen.getByText('Say 3 times')).toBeOnTheScreen();
  });

  test('shows no count where no record gives one', async () => {
    await openDua('on-waking');

    expect(screen.queryByText(/^Say /)).toBeNull();
  });

  test('expands the note, which says what has not been reviewed', async () => {
    await openDua('on-waking');
    expect(screen.queryByText(wakingDua.verificationNote)).toBeNull();

    await press('About this source');

    expect(screen.getByRole('button', { name: 'About this source' })).toBeExpanded();
    expect(screen.getByText(wakingDua.verificationNote)).toBeOnTheScreen();
    expect(screen.getByText(/not reviewed by a scholar/)).toBeOnTheScreen();
  });

  test('a saved dua is still saved after a restart', async () => {
    const app = await openDua('on-waking');

    await press('Save', 'checkbox');
    await app.restart(() => (app.services.reminderScheduler.launchLink = 'Saved'));

    expect(screen.getByRole('checkbox', { name: 'Save: On waking' })).toBeChecked();
  });

  test('a second press of Save removes the record', async () => {
    const app = await openDua('on-waking');

    await press('Save', 'checkbox');
    await press('Save', 'checkbox');

    expect(app.readRecord('savedItems')).toEqual([]);
  });

  test('keeps the screen awake on the way to Memorize and back', async () => {
    const { services } = await openDua('on-waking');

    await press('Memorize');
    expect(services.screenWakeLock.isAwake).toBe(true);
    await press('Back');

    expect(services.screenWakeLock.isAwake).toBe(true);
  });

  test('keeps the screen awake until it closes', async () => {
    const { services } = await openDua('on-waking');
    expect(services.screenWakeLock.isAwake).toBe(true);

    await press('Back');

    expect(services.screenWakeLock.isAwake).toBe(false);
  });

  test('opens Memorize', async () => {
    await openDua('on-waking');

    await press('Memorize');

    expect(screen.getByRole('heading', { name: 'Memorize' })).toBeOnTheScreen();
  });

  test('shows no Latin text in the Arabic interface', async () => {
    await openDua(weakDua.id, { language: 'ar' });

    await press('عن هذا المصدر');

    expect(screen.getByText('بحكم الألباني')).toBeOnTheScreen();
    expect(screen.queryByText(/[a-z]/i)).toBeNull();
  });

  test('keeps the Arabic centred and English left-to-right in the Arabic interface', async () => {
    await openDua('on-waking', { language: 'ar', showTranslation: true });

    expect(getTextStyle(wakingDua.arabic).textAlign).toBe('center');
    expect(getTextStyle(wakingDua.translation).writingDirection).toBe('ltr');
  });

  test.each(['DuaDetail', 'ShareCard'])('%s explains an unknown id', async routeName => {
    await renderApp({ link: `${routeName}?duaId=unknown` });

    expect(screen.getByText('This is not in the library')).toBeOnTheScreen();
  });
});

describe('ReaderOptions', () => {
  const sampleDua = findDua('rabbi-zidni-ilma');

  test('a larger size enlarges the sample at once and is stored', async () => {
    const app = await renderApp({ link: 'ReaderOptions' });
    const { fontSize } = getTextStyle(sampleDua.arabic);

    await press('Largest', 'radio');

    expect(getTextStyle(sampleDua.arabic).fontSize).toBeGreaterThan(fontSize);
    expect(app.readRecord('settings').textSize).toBe('largest');
  });

  test.each([
    ['Transliteration', 'translit', 'translation'],
    ['Translation', 'translation', 'translit'],
  ])('the %s switch hides only that layer of the dua', async (name, hiddenField, visibleField) => {
    await openDua('on-waking');
    await press('Reading options');

    await press(name, 'switch');
    await press('Close');

    expect(screen.queryByText(wakingDua[hiddenField])).toBeNull();
    expect(screen.getByText(wakingDua[visibleField])).toBeOnTheScreen();
  });
});

describe('ShareCard', () => {
  const getCard = () => within(screen.getByTestId('card-image'));

  test('shares the card of the open dua as an image', async () => {
    const { services } = await openDua('on-waking');

    await press('Share card');
    await press('Share image');

    expect(services.sharer.shared).toEqual([{ fileName: 'on-waking' }]);
  });

  test('shares the title, Arabic, translation and sources as text', async () => {
    const { services } = await openCard('on-waking');

    await press('Share text');

    const sources = 'Sahih al-Bukhari 6312 · Sahih\nSahih Muslim 2711';
    expect(services.sharer.shared).toEqual([
      { text: ['On waking', wakingDua.arabic, wakingDua.translation, sources].join('\n\n') },
    ]);
  });

  test('labels a weak dua on the card and in the text', async () => {
    const { services } = await openCard(weakDua.id);

    await press('Share text');

    expect(getCard().getByText(/Da‘if \(weak\)/)).toBeOnTheScreen();
    expect(services.sharer.shared[0].text).toContain('Da‘if (weak)');
  });

  test('is the same whatever the text size, theme, layers and location', async () => {
    const readCard = () =>
      getCard()
        .getAllByText(/./)
        .map(({ props }) => JSON.stringify([props.style, props.children]));
    await openCard('on-waking');
    const expectedCard = readCard();
    screen.unmount();

    await renderApp({
      link: 'ShareCard?duaId=on-waking',
      currentLocation: null,
      settings: { textSize: 'largest', theme: 'dark', showTranslation: false },
    });

    expect(readCard()).toEqual(expectedCard);
  });

  test('in the Arabic interface a switch adds the translation', async () => {
    await openCard('on-waking', { language: 'ar' });
    expect(getCard().queryByText(wakingDua.translation)).toBeNull();

    await press('الترجمة الإنجليزية', 'switch');

    expect(getCard().getByText(wakingDua.translation)).toBeOnTheScreen();
  });

  test('in the Arabic interface it follows the translation layer', async () => {
    await openCard('on-waking', { language: 'ar', showTranslation: true });

    expect(getCard().getByText(wakingDua.translation)).toBeOnTheScreen();
  });

  test.each(['Share image', 'Share text'])('%s reports a failure until it succeeds', async name => {
    const { services } = await openCard('on-waking');
    services.sharer.isFailing = true;

    await press(name);
    expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
    services.sharer.isFailing = false;
    await press(name);

    expect(screen.queryByText(/could not be shared/)).toBeNull();
  });

  test('ignores a press while the share sheet is open', async () => {
    const shareText = jest.fn(() => new Promise(() => {}));
    await renderApp({
      link: 'ShareCard?duaId=on-waking',
      arrange: ({ sharer }) => (sharer.shareText = shareText),
    });

    await press('Share text');
    await press('Share text');

    expect(shareText).toHaveBeenCalledTimes(1);
  });
});
