import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getI18n } from '../../src/i18n/getI18n';
import { LANGUAGE_NAMES } from '../../src/i18n/languageNames';
import { createCityGeocoder } from '../../src/services/createCityGeocoder';
import { sampleLocations } from '../fakes/sampleLocations';
import { renderApp } from '../renderApp';
import { appStates, CITY_QUERY, type AppState } from './appStates';
import { inspectScreen } from './inspectScreen';
import { getFocusedRouteName, listRouteNames } from './navigationQueries';

const STATE_BY_ROLE = { checkbox: 'checked', radio: 'checked', switch: 'checked', tab: 'selected' };
const ARABIC_LETTER = /[\u0621-\u064A]/;
const LATIN_LETTER = /\p{Script=Latin}/u;

/** Cities with their regions, and the name of English where the language is chosen. */
async function listPermittedLatinNames() {
  const cities = await createCityGeocoder().search(CITY_QUERY);
  return [
    ...cities.flatMap(({ name, region, nearCity }) => [name, region, nearCity]),
    ...Object.values(sampleLocations).map(({ label }) => label),
    LANGUAGE_NAMES.en,
  ].filter(Boolean);
}

async function inspectState({ scenario, prepare }: AppState, language: 'en' | 'ar') {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  const app = await renderApp({
    ...scenario,
    arrange(services) {
      services.device.languageCodes = [language];
      scenario.arrange?.(services);
    },
  });
  await prepare?.(getI18n(language).t, app);
  const inspection = {
    ...inspectScreen(),
    route: getFocusedRouteName(),
    announcements: announce.mock.calls.flat(),
  };
  screen.unmount();
  return inspection;
}

test.each([true, false])('every route has a state when isFreshInstall=%s', async isFreshInstall => {
  await renderApp({ isFreshInstall });

  const coveredRoutes = ['Tabs', ...appStates.map(state => state.route)];
  expect(listRouteNames().filter(name => !coveredRoutes.includes(name))).toEqual([]);
});

describe.each(appStates)('$name', state => {
  let english: Awaited<ReturnType<typeof inspectState>>;
  let arabic: typeof english;

  beforeAll(async () => {
    english = await inspectState(state, 'en');
    arabic = await inspectState(state, 'ar');
  });

  test('opens in both languages', () => {
    expect([english.route, arabic.route]).toEqual([state.route, state.route]);
  });

  test('every control has a name and a role', () => {
    const controls = [...english.controls, ...arabic.controls];

    expect(controls).not.toEqual([]);
    expect(controls.filter(({ name, role }) => !name?.trim() || !role)).toEqual([]);
  });

  test('every control with a stateful role has its state', () => {
    const statelessControls = [...english.controls, ...arabic.controls].filter(
      control =>
        control.role in STATE_BY_ROLE &&
        typeof control.state?.[STATE_BY_ROLE[control.role]] !== 'boolean',
    );

    expect(statelessControls).toEqual([]);
  });

  test('Arabic text in Amiri is marked as Arabic', () => {
    const unmarkedTexts = [...english.scriptureTexts, ...arabic.scriptureTexts].filter(
      ({ text, language }) => ARABIC_LETTER.test(text) && language !== 'ar',
    );

    expect(unmarkedTexts).toEqual([]);
  });

  test('the Arabic interface shows and speaks no Latin text except city names', async () => {
    const permittedNames = await listPermittedLatinNames();

    const latinTexts = [...arabic.texts, ...arabic.announcements].filter(text =>
      LATIN_LETTER.test(permittedNames.reduce((rest, name) => rest.replaceAll(name, ''), text)),
    );

    expect(latinTexts).toEqual([]);
  });
});
