export const today = {
  changeLocation: '{{location}}, change location',
  openTimetable: '{{dates}}, open the month’s timetable',
  openQibla: 'Qibla',
  openSettings: 'Settings',
  openDetail: '{{prayer}} details',
  nextPrayer: 'Next prayer',
  nextPrayerTomorrow: 'Next prayer · tomorrow',
  prayed: 'prayed',
  countdown: {
    oneUnit: 'in {{duration}}',
    twoUnits: 'in {{hours}} {{minutes}}',
    hours: '{{count}} h',
    minutes: '{{count}} min',
  },
  night: { middle: 'Middle of the night', lastThird: 'Last third of the night' },
  noLocation: {
    title: 'Set location to see times',
    message: 'Prayer times depend on where you are. Your location stays on this phone.',
  },
  readDua: { title: 'Read a dua', message: 'The library needs no location' },
  travel: {
    waiting: 'Your time zone has changed. Times will appear as soon as your position is found.',
    staleTitle: 'Your new position was not found',
    staleMessage: 'These are the times for {{city}}, in {{city}} time.',
    staleUnlabelled: 'These are the times for your last location, in its own time.',
    keepTitle: 'Keep {{city}}?',
    keepMessage: 'Your phone’s time zone has changed. These times are in {{city}} time.',
    keep: 'Keep city',
    change: 'Change location',
  },
  estimated: {
    ishaEqualsFajr: 'Tonight Isha and Fajr fall at the same time',
    twilight:
      'The night does not get fully dark here at this time of year, so a high-latitude rule sets the estimated times.',
    polar:
      'The sun barely rises or sets here at this time of year, so times follow the nearest latitude where it does.',
    changeRule: 'High-latitude rule',
  },
} as const;
