export const CREDIT_URLS = {
  tanzil: 'https://tanzil.net',
  geoNames: 'https://www.geonames.org',
  adhan: 'https://github.com/batoulapps/adhan-js',
  timeZones: 'https://www.iana.org/time-zones',
  zoneBoundaries: 'https://github.com/evansiroky/timezone-boundary-builder',
  magneticModel: 'https://www.ncei.noaa.gov/products/world-magnetic-model',
  amiri: 'https://github.com/aliftype/amiri',
  tajawal: 'https://fonts.google.com/specimen/Tajawal',
  icons: 'https://pictogrammers.com/library/mdi',
} as const;

export type CreditId = keyof typeof CREDIT_URLS;
