export const sources = {
  collections: {
    quran: 'Qur’an',
    bukhari: 'Sahih al-Bukhari',
    muslim: 'Sahih Muslim',
    abudawud: 'Sunan Abi Dawud',
    tirmidhi: 'Jami‘ at-Tirmidhi',
    nasai: 'Sunan an-Nasa’i',
    ibnmajah: 'Sunan Ibn Majah',
    adab: 'Al-Adab al-Mufrad',
    ahmad: 'Musnad Ahmad',
    darimi: 'Sunan ad-Darimi',
    hakim: 'Mustadrak al-Hakim',
    'nasai-amal': 'An-Nasa’i, ‘Amal al-Yawm',
    ibnsunni: 'Ibn as-Sunni, ‘Amal al-Yawm',
  },
  grades: { sahih: 'Sahih', hasan: 'Hasan', daif: 'Da‘if (weak)', quranic: 'Qur’anic' },
} as const;
