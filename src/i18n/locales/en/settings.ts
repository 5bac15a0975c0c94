export const settings = {
  title: 'Settings',
  sections: {
    prayer: 'Prayer',
    reminders: 'Reminders',
    location: 'Location',
    display: 'Display',
    weather: 'Weather',
  },
  off: 'Off',
  shortMinutes: '{{minutes}} min',
  todayInCity: 'Today in {{city}}',
  todayAtLocation: 'Today at your location',
  estimatedPrayer: '{{prayer}} (estimated)',
  setLocation: 'Set location',
  allowNotifications: 'Allow notifications',
  allowExactAlarms: 'Allow exact alarms',
  school: {
    title: 'School',
    unset: 'Hanafi until you choose',
    description: 'It sets the rak‘ahs in your prayer guide.',
    separate: 'Set separately',
    asrFootnote: 'Changing your school does not change the time of Asr.',
  },
  methodDescription: 'Methods differ mainly in Fajr and Isha. Choose the one your mosque follows.',
  asrDescription:
    'Most Hanafi mosques use the later time. The other three schools use the standard one.',
  highLatitude: {
    title: 'High-latitude rule',
    description:
      'Far from the equator, summer twilight can last all night. This rule then sets a limit for Fajr and Isha.',
    rules: {
      middleOfTheNight: {
        name: 'Middle of the night',
        description:
          'Isha is no later, and Fajr no earlier, than halfway from sunset to sunrise. In midsummer the two can meet.',
      },
      seventhOfTheNight: {
        name: 'A seventh of the night',
        description:
          'Isha begins within the first seventh of the night, and Fajr within the last. It gives the earliest Isha.',
      },
      twilightAngle: {
        name: 'Twilight angle',
        description:
          'The limit is your method’s angle in sixtieths of the night: 18° is three tenths. It falls between the other two.',
      },
    },
    scope:
      'The rule applies beyond 48° north or south, and wherever the sun does not sink to your method’s angle.',
    moonsighting:
      'The Moonsighting Committee method has its own rule, which it uses instead of this one.',
    notInUse: 'Your method does not use this setting',
    setByMethod: 'Set by your calculation method',
  },
  corrections: {
    title: 'Time corrections',
    none: 'None',
    description: 'Move each prayer by up to 30 minutes to match your mosque.',
    name: '{{prayer}} correction',
    noLocation: 'Set a location to see the corrected times',
    earlyWarning: 'A time that is moved earlier may fall before the prayer has really begun.',
    reset: 'Reset corrections',
    footnote:
      'Corrections apply to Today, the timetable and reminders. A time stops short of the one beside it, so the prayers stay in order.',
  },
  hijri: {
    title: 'Hijri date',
    description:
      'Dates follow the Umm al-Qura calendar. Adjust them to match your local moon sighting.',
    none: 'Not adjusted',
    back_one: '{{count}} day back',
    back_other: '{{count}} days back',
    forward_one: '{{count}} day forward',
    forward_other: '{{count}} days forward',
    footnote:
      'This changes only the date that is shown. In Ramadan, the Umm al-Qura method still sets Isha by its own calendar.',
  },
  prayerReminders: {
    title: 'Prayer reminders',
    all: 'All five',
    offsetTitle: 'Remind me',
    offsetName: 'minutes before the prayer',
    atTime: 'At the prayer time',
    before_one: '{{count}} minute before',
    before_other: '{{count}} minutes before',
  },
  adhkarReminders: { daily: 'Every day', time: '{{name}} time' },
  reminderIssues: {
    noLocation: {
      title: 'Reminders need a location',
      message: 'They start as soon as you set one.',
    },
    notAllowed: {
      title: 'Notifications are not allowed yet',
      message: 'Until they are, reminders appear only while Aseel is open.',
    },
    blocked: {
      title: 'Notifications are turned off for Aseel',
      message: 'Until you turn them on, reminders appear only while Aseel is open.',
    },
    failed: {
      title: 'Reminders could not be scheduled',
      message: 'Your choices are saved. Aseel also tries again each time you open it.',
    },
    inexact: {
      title: 'Reminders may arrive late',
      message: 'Your phone can delay them unless Aseel may set alarms and reminders.',
    },
  },
  schedule: {
    next: 'Next reminder',
    nextValue: '{{date}} at {{time}}, for {{subject}}',
    today: 'Today',
    tomorrow: 'Tomorrow',
    lastDate: 'Scheduled through',
    footnote:
      'Each time you open Aseel, it refills reminders for today and the next five days. Delivery also depends on your phone’s sound, focus and battery settings.',
  },
  testReminder: {
    title: 'Send a test reminder',
    description: 'See and hear how one arrives',
    notification: { title: 'Test reminder', body: 'Your reminders will arrive like this.' },
    sent: {
      title: 'Test reminder sent',
      message:
        'If you did not see or hear it, check silent mode, Do Not Disturb and Aseel’s notification settings.',
    },
    refused: {
      title: 'Notifications are not allowed',
      message: 'Nothing was sent. Allow notifications for Aseel, then try again.',
    },
    failed: {
      title: 'The test could not be sent',
      message: 'Your phone did not accept it. Check Aseel’s notification settings, then try again.',
    },
  },
  location: {
    current: 'Current location',
    unset: 'Not set',
    usingHome: 'Using your home location',
    sources: { gps: 'From GPS', manual: 'Chosen city' },
  },
  language: {
    title: 'Language',
    system: 'Same as the phone',
    footnote:
      'Reminders use this language too. In Arabic, transliteration and translation are hidden until you turn them on under Text size.',
  },
  theme: {
    title: 'Theme',
    names: { system: 'Same as the phone', light: 'Light', dark: 'Dark' },
    descriptions: {
      system: 'Changes when your phone does',
      light: 'Warm and bright, like parchment',
      dark: 'Easier on the eyes at night',
    },
  },
  weather: {
    moments: {
      title: 'Weather moments',
      description: 'A dua on Today for rain, thunder or strong wind',
    },
    background: {
      title: 'Background weather',
      description: 'A notification for that weather at home',
    },
    noProvider:
      'This build has no weather provider and sends nothing, so no weather appears even with these on.',
    needs: {
      title: 'Background weather still needs',
      moments: 'Weather moments turned on',
      notifications: 'Permission to notify you',
      home: 'A home location',
    },
    turnOnMoments: 'Turn on weather moments',
    setHome: 'Set home location',
  },
  erase: {
    title: 'Erase my data',
    description: 'Remove everything Aseel keeps on this phone',
    question: 'Erase your data?',
    consequence:
      'Your saved duas, progress, locations and settings will be deleted, and reminders will stop. This cannot be undone.',
    confirm: 'Erase everything',
    failed: {
      title: 'Your data was not erased',
      message: 'The phone’s storage could not be changed, so it is still there.',
    },
  },
} as const;
