export const onboarding = {
  tagline: 'Duas, adhkar and prayer times',
  begin: 'Begin',
  skip: 'Skip',
  progress: 'Step {{step}} of {{total}}',
  features: {
    sourced: {
      title: 'Every dua shows its source',
      message: 'With its grade and the limits of the evidence.',
    },
    offline: {
      title: 'Works without a connection',
      message: 'Times and Qibla are worked out on your phone.',
    },
    private: { title: 'Private', message: 'No account, no adverts, no tracking.' },
  },
  school: {
    title: 'Which school do you follow?',
    message: 'It sets the rak‘ahs in your prayer guide. Until you choose, Hanafi counts are shown.',
  },
  method: {
    title: 'How are your times calculated?',
    message: 'Choose what your mosque follows. You can change it in Settings.',
  },
  location: {
    title: 'Where do you pray?',
    message:
      'Prayer times and the Qibla depend on where you are. Your location stays on this phone.',
    optional: 'You can read every dua without it.',
  },
} as const;
