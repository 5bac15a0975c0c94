import { sampleLocations } from '../../fakes/sampleLocations';
import { clickControl, type PreviewState } from './PreviewState';

const qibla = { screen: 'Qibla' };
const timetable = { screen: 'Timetable' };
const city = 'manchester';
const gps = { city, source: 'gps', location: 'fixed' };
const travelling = { city: 'london', source: 'gps', tz: 'Asia/Dubai' };
const foreignCity = {
  tz: 'Asia/Dubai',
  records: { currentLocation: { ...sampleLocations.london, deviceTz: 'Asia/Dubai' } },
};

const allowLocation: PreviewState['prepare'] = (page, t) => clickControl(page, t('location.allow'));

export const qiblaStates: PreviewState[] = [
  { name: 'qibla-near', query: { ...qibla, ...gps, heading: 116 } },
  { name: 'qibla-turn', query: { ...qibla, ...gps, heading: 40, accuracy: 25 } },
  { name: 'qibla-low-accuracy', query: { ...qibla, ...gps, heading: 200, accuracy: 45 } },
  { name: 'qibla-calibrating', query: { ...qibla, ...gps, heading: 'calibrating' } },
  { name: 'qibla-no-sensor', query: { ...qibla, ...gps, heading: 'none' } },
  { name: 'qibla-chosen-city', query: { ...qibla, city, heading: 150 } },
  { name: 'qibla-no-location', query: qibla },
  { name: 'qibla-locating', query: { ...qibla, location: 'delayed' }, prepare: allowLocation },
  { name: 'qibla-blocked', query: { ...qibla, location: 'blocked' }, prepare: allowLocation },
  { name: 'qibla-at-kaaba', query: { ...qibla, ...gps, city: 'kaaba' } },
  { name: 'qibla-near-kaaba', query: { ...qibla, ...gps, city: 'makkah', heading: 150 } },
  { name: 'qibla-chosen-mecca', query: { ...qibla, city: 'makkah' } },
  { name: 'qibla-travel-waiting', query: { ...qibla, ...travelling, location: 'delayed' } },
  { name: 'qibla-travel-failed', query: { ...qibla, ...travelling, location: 'failing' } },
  { name: 'qibla-travel-chosen-city', query: { ...qibla, ...travelling, source: 'manual' } },
  { name: 'qibla-foreign-zone', query: { ...qibla, ...foreignCity, heading: 150 } },
  { name: 'timetable', query: { ...timetable, city } },
  {
    name: 'timetable-next-month-12-hour',
    query: { ...timetable, city: 'newYork', clock: 12 },
    prepare: (page, t) => clickControl(page, t('timetable.nextMonth')),
  },
  { name: 'timetable-estimated', query: { ...timetable, city, now: '2027-06-29T10:00:00Z' } },
  { name: 'timetable-foreign-zone', query: { ...timetable, ...foreignCity } },
  { name: 'timetable-no-location', query: timetable },
  { name: 'timetable-travel-waiting', query: { ...timetable, ...travelling, location: 'delayed' } },
  { name: 'timetable-travel-failed', query: { ...timetable, ...travelling, location: 'failing' } },
];
