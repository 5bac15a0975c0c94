import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { press, renderApp } from '../../../test/renderApp';
import { findDua, getDuas } from '../../content';
import { formatSourceRef } from '../../i18n/formatSourceRef';
import { getI18n } from '../../i18n/getI18n';

const wakingDua = findDua('on-waking');
const weakDua = getDuas().find(dua => dua.grade === 'daif' && dua.gradedBy === 'al-Albani');

const openDua = (duaId, settings?) => renderApp({ link: `DuaDetail?duaId=${duaId}`, settings });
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
