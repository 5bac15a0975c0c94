export const names = {
  title: 'The 99 Names',
  description: 'Their meanings, and where the list is from',
  provenance: {
    title: 'Where this list comes from',
    open: 'More about this list',
    summary:
      'Al-Bukhari and Muslim report that Allah has ninety-nine names. The list itself is from a report in at-Tirmidhi that al-Albani grades weak.',
    contextRefs: 'Reports of the number',
    sourceRefs: 'Report of the list',
    review:
      'The names are machine-checked against the report. Their transliteration, meanings and this note are written by an AI model and not reviewed by a scholar.',
  },
} as const;
