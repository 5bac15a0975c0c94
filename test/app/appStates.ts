import { fireEvent, screen } from '@testing-library/react-native';
import type { TFunction } from 'i18next';
import type { Scenario } from '../createScenario';
import { sampleLocations } from '../fakes/sampleLocations';
import { allReminders } from '../reminderSettings';
import { press, settle, typeText, type renderApp } from '../renderApp';

/** One state of one route. `accessibility.test.tsx` fails if a registered route has none. */
export interface AppState {
  name: string;
  /** The route that has focus in this state. */
  route: string;
  scenario: Scenario;
  /** Interactions after launch. Find controls by `t(key)`, since it also runs in Arabic. */
  prepare?(t: TFunction, app: Awaited<ReturnType<typeof renderApp>>): Promise<unknown>;
}

export const CITY_QUERY = 'مكة';

const { london, dubai, tromso, kaaba } = sampleLocations;
const travelling = { currentLocation: { ...london, source: 'gps' as const }, timeZone: dubai.tz };
const reminderSettings = { reminders: allReminders, weatherMoments: true, backgroundWeather: true };
const savedItems = [{ duaId: 'on-waking', savedAt: 0 }];
const ONBOARDING_KEYS = ['onboarding.begin', 'onboarding.skip', 'common.continue'];

/** Presses the controls whose names start with the text of each key. */
function pressInOrder(...keys: string[]): AppState['prepare'] {
  return async t => {
    for (const key of keys) {
      await press(new RegExp(`^${t(key)}`));
    }
  };
}

function createState(
  link: string,
  variant = '',
  scenario: Scenario = {},
  prepare?: AppState['prepare'],
): AppState {
  const route = link.replace(/^Tabs\/|\?.*/g, '');
  return { name: `${route} ${variant}`.trim(), route, scenario: { ...scenario, link }, prepare };
}

const onboardingStates = ['Welcome', 'SchoolStep', 'MethodStep', 'LocationStep'].map(
  (route, index) => ({
    name: route,
    route,
    scenario: { isFreshInstall: true },
    prepare: pressInOrder(...ONBOARDING_KEYS.slice(0, index)),
  }),
);

/** A link to every route that is available after first launch. */
export const routeLinks = [
  'Tabs/Today',
  'Tabs/Library',
  'Tabs/Programs',
  'PrayerDetail?prayer=isha',
  'LocationOptions?target=current',
  'CitySearch?target=current',
  'Timetable',
  'Qibla',
  'Category?categoryId=morning',
  'DuaDetail?duaId=on-waking',
  'ReaderOptions',
  'ShareCard?duaId=on-waking',
  'Saved',
  'Names',
  'NamesProvenance',
  'Program?programId=morning',
  'Memorize?duaId=on-waking',
  'Tasbeeh',
  'Settings',
  'SchoolSetting',
  'MethodSetting',
  'AsrSetting',
  'HighLatitudeSetting',
  'CorrectionsSetting',
  'HijriOffsetSetting',
  'PrayerRemindersSetting',
  'LanguageSetting',
  'ThemeSetting',
  'About',
];

export const appStates: AppState[] = [
  ...onboardingStates,
  ...routeLinks.map(link => createState(link)),
  createState('Tabs/Today', 'without a location', { currentLocation: null }),
  createState('Tabs/Today', 'after a failed fix', travelling),
  createState('Tabs/Today', 'with a chosen city after travel', { timeZone: dubai.tz }),
  createState('Tabs/Today', 'on a polar Friday in the rain, with a 12-hour clock', {
    currentLocation: { ...tromso, label: null },
    now: '2027-06-18T09:00:00Z',
    settings: { weatherMoments: true },
    arrange({ device, weatherSource }) {
      device.is24Hour = false;
      weatherSource.condition = 'rain';
    },
  }),
  createState('Tabs/Today', 'with a reminder banner', { settings: reminderSettings }, (_, app) =>
    app.setNow('2027-01-11T13:56:00Z'),
  ),
  createState('Tabs/Library', 'with results', {}, t => typeText(t('library.search.field'), 'سفر')),
  createState('PrayerDetail?prayer=dhuhr', 'on Friday', { now: '2027-01-15T12:40:00Z' }),
  createState('CitySearch?target=home', 'with results', {}, t =>
    typeText(t('location.search.field'), CITY_QUERY),
  ),
  createState('Qibla', 'with a heading', {}, (_, { services }) =>
    settle(() => services.headingSource.emit({ magneticHeading: 40, accuracyDegrees: 40 })),
  ),
  createState('Qibla', 'after travel', travelling),
  createState('Qibla', 'in Mecca', { currentLocation: kaaba }),
  createState('DuaDetail?duaId=maghrib-adhan', 'with its note', {}, pressInOrder('dua.note.title')),
  createState('DuaDetail?duaId=unknown', 'with an unknown id'),
  createState('Saved', 'with a dua', { savedItems }),
  createState('Saved', 'after a failed read', {
    arrange: ({ storage }) => (storage.unreadableKeys = ['savedItems']),
  }),
  createState('Program?programId=morning', 'on a step', {}, pressInOrder('programs.begin')),
  createState(
    'Program?programId=waking',
    'when complete',
    {},
    pressInOrder('programs.begin', 'programs.skip', 'programs.finish'),
  ),
  createState(
    'Memorize?duaId=on-waking',
    'with hidden words',
    {},
    pressInOrder('memorize.hideArabic', 'memorize.nextWord'),
  ),
  createState('Tasbeeh', 'with the free count', {}, t =>
    settle(() => fireEvent.press(screen.getByLabelText(t('tasbeeh.free.title')))),
  ),
  createState('Settings', 'with reminders', {
    settings: reminderSettings,
    arrange({ reminderScheduler }) {
      reminderScheduler.permission.state = 'granted';
      reminderScheduler.isExact = false;
    },
  }),
  createState('Settings', 'with the erase dialog', {}, pressInOrder('settings.erase.title')),
];
