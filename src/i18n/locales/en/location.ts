export const location = {
  allow: 'Allow location',
  chooseCity: 'Choose city',
  chooseCityHint: 'Search the built-in list',
  useGps: 'Use my location',
  useGpsHint: 'It stays on this phone',
  useHome: 'Use home',
  locating: 'Locating…',
  unlabelled: 'Your location',
  foreignZone: 'Times are in {{city}} time, not your phone’s.',
  foreignZoneUnlabelled: 'Times are in this location’s own time, not your phone’s.',
  current: { title: 'Location', subtitle: 'For prayer times, the Qibla and reminders' },
  home: { title: 'Home location', subtitle: 'Used when there is no current location' },
  failures: {
    denied: 'Location was not allowed. You can choose a city instead.',
    blocked:
      'Location is turned off for Aseel. Allow it in your phone’s settings, or choose a city.',
    failed: 'Your position could not be found. Check that location is on, or choose a city.',
  },
  search: {
    field: 'City name',
    near: 'near {{city}}',
    prompt: {
      title: 'Where are you?',
      message: 'Type a city in English or Arabic. The search works without a connection.',
    },
    noMatch: {
      title: 'No city found',
      message: 'Check the spelling, or try the nearest larger town.',
    },
  },
} as const;
