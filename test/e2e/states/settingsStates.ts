import type { Locator } from '@playwright/test';
import { clickControl, type PreviewState } from './PreviewState';

const city = 'manchester';
const reminders = {
  prayers: { fajr: true, dhuhr: true, asr: true, maghrib: true, isha: true },
  offsetMin: 10,
  morningAdhkar: '07:00',
};
const withoutLocation = { screen: 'Settings', notifications: 'granted', settings: { reminders } };
const withReminders = { ...withoutLocation, city };

function alignToTop(locator: Locator) {
  return locator.last().evaluate(element => element.scrollIntoView());
}

function scrollToHeading(key: string): PreviewState['prepare'] {
  return (page, t) => alignToTop(page.getByRole('heading', { name: t(key), exact: true }));
}

function clickRow(key: string): PreviewState['prepare'] {
  return (page, t) => page.getByRole('button', { name: t(key) }).click();
}

const showReminders = scrollToHeading('settings.sections.reminders');
const showWeather = scrollToHeading('settings.sections.weather');
const sendTestReminder = clickRow('settings.testReminder.title');
const openEraseDialog = clickRow('settings.erase.title');

export const settingsStates: PreviewState[] = [
  { name: 'settings', query: { city, screen: 'Settings' } },
  { name: 'settings-reminders', query: withReminders, prepare: showReminders },
  { name: 'settings-no-location', query: withoutLocation, prepare: showReminders },
  {
    name: 'settings-not-allowed',
    query: { ...withReminders, notifications: 'denied' },
    prepare: showReminders,
  },
  {
    name: 'settings-blocked',
    query: { ...withReminders, notifications: 'blocked' },
    prepare: showReminders,
  },
  {
    name: 'settings-inexact',
    query: { ...withReminders, scheduler: 'inexact' },
    prepare: showReminders,
  },
  {
    name: 'settings-scheduler-failed',
    query: { ...withReminders, scheduler: 'failing' },
    prepare: showReminders,
  },
  {
    name: 'settings-time-picker',
    query: withReminders,
    async prepare(page, t) {
      await page.getByRole('button', { name: '07:00' }).click();
      await showReminders(page, t);
    },
  },
  { name: 'settings-test-sent', query: withReminders, prepare: sendTestReminder },
  {
    name: 'settings-test-refused',
    query: { ...withReminders, notifications: 'blocked' },
    prepare: sendTestReminder,
  },
  {
    name: 'settings-test-failed',
    query: { ...withReminders, scheduler: 'failing' },
    prepare: sendTestReminder,
  },
  {
    name: 'settings-location-and-display',
    query: withReminders,
    prepare: scrollToHeading('settings.sections.location'),
  },
  {
    name: 'settings-weather-requirements',
    query: { city, screen: 'Settings', settings: { backgroundWeather: true } },
    prepare: showWeather,
  },
  { name: 'settings-erase', query: withReminders, prepare: openEraseDialog },
  {
    name: 'settings-erase-failed',
    query: { city, screen: 'Settings', storage: 'unwritable' },
    async prepare(page, t) {
      await openEraseDialog(page, t);
      await clickControl(page, t('settings.erase.confirm'));
    },
  },
  { name: 'school-setting', query: { city, screen: 'SchoolSetting' } },
  { name: 'method-setting', query: { city, screen: 'MethodSetting' } },
  { name: 'asr-setting', query: { city, screen: 'AsrSetting' } },
  {
    name: 'high-latitude-setting',
    query: { city, screen: 'HighLatitudeSetting', now: '2027-06-21T12:00:00Z' },
  },
  {
    name: 'high-latitude-setting-moonsighting',
    query: { city, screen: 'HighLatitudeSetting', settings: { method: 'MoonsightingCommittee' } },
  },
  {
    name: 'corrections-setting',
    query: {
      city,
      screen: 'CorrectionsSetting',
      settings: { corrections: { fajr: -20, dhuhr: 30, maghrib: 3 } },
    },
  },
  { name: 'corrections-setting-no-location', query: { screen: 'CorrectionsSetting' } },
  { name: 'hijri-offset-setting', query: { city, screen: 'HijriOffsetSetting' } },
  {
    name: 'prayer-reminders-setting',
    query: { ...withReminders, screen: 'PrayerRemindersSetting' },
  },
  { name: 'language-setting', query: { screen: 'LanguageSetting' } },
  { name: 'theme-setting', query: { screen: 'ThemeSetting' } },
  { name: 'about', query: { screen: 'About' } },
  {
    name: 'about-texts',
    query: { screen: 'About' },
    prepare: scrollToHeading('about.sections.texts'),
  },
  {
    name: 'about-credits',
    query: { screen: 'About' },
    prepare: scrollToHeading('about.sections.credits'),
  },
];
