export const library = {
  subtitle: 'Duas for every day, with their sources',
  browse: 'Browse the library',
  duaCount_one: '{{count}} dua',
  duaCount_other: '{{count}} duas',
  programHint: 'Read step by step, with a counter',
  groups: {
    daily: 'Through the day',
    worship: 'In worship',
    occasions: 'When it happens',
    general: 'At any time',
  },
  search: {
    field: 'Search in English or Arabic',
    noMatch: {
      title: 'No dua matches',
      message: 'Try fewer words or another spelling, or choose a category below.',
    },
  },
  notFound: {
    title: 'This is not in the library',
    message: 'Search for it, or choose a category.',
  },
  saved: {
    title: 'Saved',
    toggle: 'Save: {{title}}',
    removed: 'removed from Saved',
    empty: {
      title: 'Save a dua to see it here.',
      message: 'Tap the bookmark at the top of any dua.',
    },
    unreadable: {
      title: 'Your saved duas could not be opened',
      message: 'Nothing has been overwritten.',
    },
  },
} as const;
