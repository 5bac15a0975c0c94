import { Linking } from 'react-native';
import { getCountry, getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';
import type { Device } from '../Device';

export function createDevice(): Device {
  return {
    getTimeZone,
    uses24HourClock,
    getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
    getCountryCode: getCountry,
    openAppSettings: () => Linking.openSettings(),
    openUrl: url => Linking.openURL(url),
  };
}
