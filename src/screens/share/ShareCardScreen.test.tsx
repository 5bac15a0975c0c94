import { screen, within } from '@testing-library/react-native';
import { press, renderApp } from '../../../test/renderApp';
import { findDua, getDuas } from '../../content';

const wakingDua = findDua('on-waking');
const weakDua = getDuas().find(dua => dua.grade === 'daif' && dua.gradedBy === 'al-Albani');

const openDua = (duaId, settings?) => renderApp({ link: `DuaDetail?duaId=${duaId}`, settings });
const openCard = (duaId, settings?) => renderApp({ link: `ShareCard?duaId=${duaId}`, settings });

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
