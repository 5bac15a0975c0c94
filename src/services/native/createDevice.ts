import { Linking } from 'react-native';
import { getCountry, getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';
import type { TimeZone } from '../../domain/time/types';
import { isKnownTimeZone, toFixedOffsetZone } from '../../domain/time/zone';
import type { Device } from '../Device';

/** The system's zone, or its present offset if the name is newer than the bundled zone data. */
function getKnownTimeZone(): TimeZone {
  const timeZone = getTimeZone();
  return isKnownTimeZone(timeZone) ? timeZone : toFixedOffsetZone(-new Date().getTimezoneOffset());
}

export function createDevice(): Device {
  return {
    getTimeZone: getKnownTimeZone,
    uses24HourClock,
    getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
    getCountryCode: getCountry,
    openAppSettings: () => Linking.openSettings(),
    openUrl: url => Linking.openURL(url),
  };
}
