import { sampleLocations } from '../../fakes/sampleLocations';
import { clickControl, type PreviewState } from './PreviewState';

const city = 'manchester';
const firstLaunch = { settings: { onboarded: false } };
const travelling = { city: 'london', source: 'gps', tz: 'Asia/Dubai' };
const reminders = { prayers: { isha: true }, offsetMin: 10 };

function clickInOrder(...keys: string[]): PreviewState['prepare'] {
  return async (page, t) => {
    for (const key of keys) {
      await clickControl(page, t(key));
    }
  };
}

function searchCity(text: string): PreviewState['prepare'] {
  return page => page.getByRole('searchbox').fill(text);
}

const toLocationStep = ['onboarding.begin', 'onboarding.skip', 'common.continue'];
const citySearch = { screen: 'CitySearch?target=current' };

export const todayStates: PreviewState[] = [
  { name: 'welcome', query: firstLaunch },
  {
    name: 'school-step',
    query: firstLaunch,
    prepare: clickInOrder('onboarding.begin', 'prayer.schools.hanafi'),
  },
  {
    name: 'method-step',
    query: firstLaunch,
    prepare: clickInOrder('onboarding.begin', 'onboarding.skip'),
  },
  { name: 'location-step', query: firstLaunch, prepare: clickInOrder(...toLocationStep) },
  {
    name: 'location-step-blocked',
    query: { ...firstLaunch, location: 'blocked' },
    prepare: clickInOrder(...toLocationStep, 'location.allow'),
  },
  { name: 'city-search', query: citySearch },
  { name: 'city-search-results', query: citySearch, prepare: searchCity('springf') },
  { name: 'city-search-no-match', query: citySearch, prepare: searchCity('qqqq') },
  {
    name: 'location-options',
    query: {
      city,
      screen: 'LocationOptions?target=current',
      records: { homeLocation: sampleLocations.cairo },
    },
  },
  {
    name: 'today',
    query: {
      city,
      records: { prayedMark: { localDate: '2027-01-11', prayers: ['fajr', 'dhuhr'] } },
    },
  },
  {
    name: 'today-friday-12-hour',
    query: { city: 'newYork', now: '2027-01-15T16:00:00Z', clock: 12 },
  },
  { name: 'today-night-rain', query: { city, now: '2027-01-11T21:00:00Z', weather: 'rain' } },
  {
    name: 'today-reminder-banner',
    query: { city, now: '2027-01-11T18:04:54Z', settings: { reminders } },
    prepare: (page, t) => page.getByLabel(t('common.dismiss')).waitFor(),
  },
  { name: 'today-polar', query: { city: 'tromso', now: '2027-06-21T10:00:00Z' } },
  { name: 'today-isha-equals-fajr', query: { city, now: '2027-06-21T22:30:00Z' } },
  { name: 'today-no-location', query: { settings: {} } },
  {
    name: 'today-locating',
    query: { settings: {}, location: 'delayed' },
    prepare: clickInOrder('location.allow'),
  },
  {
    name: 'today-location-denied',
    query: { settings: {}, location: 'denied' },
    prepare: clickInOrder('location.allow'),
  },
  { name: 'today-travel-waiting', query: { ...travelling, location: 'delayed' } },
  { name: 'today-travel-failed', query: { ...travelling, location: 'failing' } },
  { name: 'today-travel-chosen-city', query: { city: 'london', tz: 'Asia/Dubai' } },
  {
    name: 'today-foreign-zone',
    query: { city: 'london', tz: 'Asia/Dubai' },
    prepare: clickInOrder('today.travel.keep'),
  },
  {
    name: 'today-save-failed',
    query: { city, storage: 'unwritable' },
    prepare: page => page.getByRole('checkbox').first().click(),
  },
  { name: 'today-read-failed', query: { city, storage: 'unreadable' } },
  { name: 'prayer-detail', query: { city, screen: 'PrayerDetail?prayer=isha' } },
  {
    name: 'prayer-detail-friday',
    query: {
      city,
      screen: 'PrayerDetail?prayer=dhuhr',
      now: '2027-01-15T12:40:00Z',
      settings: { school: 'maliki' },
    },
  },
];
