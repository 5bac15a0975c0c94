export const about = {
  title: 'About Aseel',
  summary: 'Privacy, sources and credits',
  version: 'Version {{version}}',
  name: 'Aseel is the late afternoon, a time of remembrance in this ayah. The word also means “authentic”.',
  sections: { privacy: 'Your privacy', texts: 'About the texts', credits: 'Credits' },
  statements: {
    noAccount: {
      title: 'No account, adverts or tracking',
      message: 'Aseel does not know who you are, and has no server.',
    },
    onDevice: {
      title: 'Your data stays on this phone',
      message:
        'Your location, saved duas, progress and settings are sent nowhere. Times, the Qibla and your city’s name are worked out here.',
    },
    noHistory: {
      title: 'No record of your prayers',
      message: 'Prayed marks clear each day, and the tasbeeh count is never saved.',
    },
    machineChecked: {
      title: 'The Arabic is machine-checked',
      message:
        'A program compares each dua’s Arabic and its citations with the Qur’an and the hadith collections.',
    },
    modelWritten: {
      title: 'The other text is model-written',
      message: 'An AI model wrote the titles, transliterations, translations and notes.',
    },
    notReviewed: {
      title: 'No scholar has reviewed it',
      message: 'It may contain mistakes. Where it matters, ask a teacher whom you trust.',
    },
  },
  tanzilNotice: 'Copyright notice',
  linkFailed: 'The link could not be opened. Its address is:',
  credits: {
    tanzil: { title: 'Tanzil Project', description: 'The text of the Qur’an · tanzil.net' },
    geoNames: {
      title: 'GeoNames',
      description: 'The list of cities, adapted for Aseel · CC BY 4.0',
    },
    adhan: { title: 'Adhan', description: 'Prayer time calculation, by Batoul Apps · MIT License' },
    timeZones: {
      title: 'IANA Time Zone Database',
      description: 'Time zones and daylight saving · Public domain',
    },
    zoneBoundaries: {
      title: 'Timezone Boundary Builder',
      description: 'Time zone borders, © OpenStreetMap contributors · ODbL',
    },
    magneticModel: {
      title: 'World Magnetic Model 2025',
      description: 'True north for the compass, by NOAA and the British Geological Survey',
    },
    amiri: {
      title: 'Amiri',
      description: 'The dua typeface, by the Amiri Project Authors · SIL Open Font License 1.1',
    },
    tajawal: {
      title: 'Tajawal',
      description: 'The interface typeface, by Boutros International · SIL Open Font License 1.1',
    },
    icons: {
      title: 'Material Design Icons',
      description: 'The icon font, by Pictogrammers · Apache License 2.0',
    },
  },
} as const;
